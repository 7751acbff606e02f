import type { Purchase } from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { PASS_PRODUCT_ID } from '@/lib/entitlement/passProductId';

import { createStoreBilling } from '../createStoreBilling';

// expo-iap's JavaScript runs for real. Only its native module is replaced.
const mockListeners = new Set<{ eventName: string; listener(payload: unknown): void }>();
const mockNative = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  syncIOS: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  addListener(eventName: string, listener: (payload: unknown) => void) {
    const entry = { eventName, listener };
    mockListeners.add(entry);
    return { remove: () => mockListeners.delete(entry) };
  },
};

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

function emitEvent(eventName: string, payload: unknown): void {
  mockListeners.forEach((entry) => entry.eventName === eventName && entry.listener(payload));
}

let transactionCount = 0;

function createPurchase(overrides: Partial<Purchase> = {}): Purchase {
  const id = String(++transactionCount);
  return {
    id,
    transactionId: id,
    productId: PASS_PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    quantity: 1,
    transactionDate: 0,
    isAutoRenewing: false,
    ...overrides,
  } as Purchase;
}

/** iOS rejects the request. Android emits an error event and resolves an empty list. */
function failPurchase(code: string): void {
  mockNative.requestPurchase.mockImplementation(async () => {
    if (Platform.OS === 'ios') throw new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code })}`);
    setTimeout(() => emitEvent('purchase-error', { code }), 0);
    return [];
  });
}

async function countRevocations(): Promise<number> {
  const billing = createStoreBilling();
  const listener = jest.fn();
  billing.onRevoked(listener);
  await billing.queryPurchase().catch(() => null);
  return listener.mock.calls.length;
}

function setInternetReachable(isInternetReachable: boolean): void {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable });
}

beforeEach(() => {
  Object.assign(globalThis.expo.modules, { ExpoIap: mockNative });
  Object.values(mockNative).forEach((member) => jest.isMockFunction(member) && member.mockReset());
  mockListeners.clear();
  mockNative.syncIOS.mockResolvedValue(true);
  mockNative.getAvailableItems.mockResolvedValue([]);
  setInternetReachable(true);
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test("getProduct returns the store's formatted price", async () => {
    mockNative.fetchProducts.mockResolvedValue([
      { id: PASS_PRODUCT_ID, platform, displayPrice: '4,99 €' },
    ]);
    expect(await createStoreBilling().getProduct()).toEqual({
      productId: PASS_PRODUCT_ID,
      price: '4,99 €',
    });
  });

  test('getProduct rejects for a product that the store does not sell', async () => {
    const unknownProduct = { id: PASS_PRODUCT_ID, platform, displayPrice: '' };
    mockNative.fetchProducts.mockResolvedValue(platform === 'ios' ? [] : [unknownProduct]);
    await expect(createStoreBilling().getProduct()).rejects.toThrow(PASS_PRODUCT_ID);
  });

  test('purchase returns a receipt and leaves the transaction open', async () => {
    const purchase = createPurchase();
    mockNative.requestPurchase.mockResolvedValue(platform === 'ios' ? purchase : [purchase]);
    expect(await createStoreBilling().purchase()).toEqual({
      status: 'purchased',
      receipt: { productId: PASS_PRODUCT_ID, transactionId: purchase.id },
    });
    expect(mockNative.finishTransaction).not.toHaveBeenCalled();
    expect(mockNative.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'already_owned'],
  ])('purchase maps the error code %s to %s', async (code, status) => {
    failPurchase(code);
    expect(await createStoreBilling().purchase()).toEqual({ status });
  });

  test('purchase rejects on a network error and removes its listener', async () => {
    failPurchase('network-error');
    await expect(createStoreBilling().purchase()).rejects.toMatchObject({ code: 'network-error' });
    expect(mockListeners.size).toBe(0);
  });

  test('a call connects again after a failed connection', async () => {
    const billing = createStoreBilling();
    mockNative.initConnection.mockRejectedValueOnce(new Error('init-connection'));
    await expect(billing.queryPurchase()).rejects.toThrow('init-connection');
    await expect(billing.queryPurchase()).resolves.toBeNull();
  });

  test('restore returns the purchase of the account', async () => {
    const purchase = createPurchase();
    mockNative.getAvailableItems.mockResolvedValue([
      createPurchase({ productId: 'other' }),
      purchase,
    ]);
    expect(await createStoreBilling().restore()).toMatchObject({ transactionId: purchase.id });
  });

  test('onPurchased fires only for a completed purchase of the pass', () => {
    const listener = jest.fn();
    const purchase = createPurchase();
    createStoreBilling().onPurchased(listener);
    emitEvent('purchase-updated', createPurchase({ purchaseState: 'pending' }));
    emitEvent('purchase-updated', createPurchase({ productId: 'other' }));
    emitEvent('purchase-updated', purchase);
    expect(listener.mock.calls).toEqual([
      [{ productId: PASS_PRODUCT_ID, transactionId: purchase.id }],
    ]);
  });

  test('a failed query revokes nothing', async () => {
    mockNative.getAvailableItems.mockRejectedValue(new Error('service-error'));
    expect(await countRevocations()).toBe(0);
  });
});

describe('App Store', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('a refunded purchase in the history is a revocation', async () => {
    mockNative.getAvailableItems.mockImplementation(async (_shouldPublish, isActiveOnly) =>
      isActiveOnly ? [] : [createPurchase({ revocationDateIOS: 1 })],
    );
    expect(await countRevocations()).toBe(1);
  });

  test('a purchase made after a refund is no revocation', async () => {
    mockNative.getAvailableItems.mockResolvedValue([
      createPurchase({ revocationDateIOS: 1 }),
      createPurchase(),
    ]);
    expect(await countRevocations()).toBe(0);
  });

  test('an empty history is no revocation', async () => {
    expect(await countRevocations()).toBe(0);
  });

  test('only restore runs the sync that may prompt for sign-in', async () => {
    const billing = createStoreBilling();
    await billing.queryPurchase();
    expect(mockNative.syncIOS).not.toHaveBeenCalled();
    await billing.restore();
    expect(mockNative.syncIOS).toHaveBeenCalledTimes(1);
  });

  test('finishPurchase finishes the transaction as a non-consumable', async () => {
    const billing = createStoreBilling();
    const purchase = createPurchase();
    mockNative.getAvailableItems.mockResolvedValue([purchase]);
    await billing.finishPurchase((await billing.queryPurchase())!);
    expect(mockNative.finishTransaction).toHaveBeenCalledWith(purchase, false);
  });
});

describe('Google Play', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('a purchase in the pending state has no receipt', async () => {
    mockNative.requestPurchase.mockResolvedValue([createPurchase({ purchaseState: 'pending' })]);
    expect(await createStoreBilling().purchase()).toEqual({ status: 'pending' });
  });

  test('an empty list is a revocation online', async () => {
    expect(await countRevocations()).toBe(1);
  });

  test('an empty list is no revocation offline', async () => {
    setInternetReachable(false);
    expect(await countRevocations()).toBe(0);
  });

  test('an empty list is no revocation when a purchase completed during the query', async () => {
    const billing = createStoreBilling();
    const listener = jest.fn();
    billing.onRevoked(listener);
    billing.onPurchased(jest.fn());
    mockNative.getAvailableItems.mockImplementation(async () => {
      emitEvent('purchase-updated', createPurchase());
      return [];
    });
    await billing.queryPurchase();
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    [false, [['token']]],
    [true, []],
  ])(
    'finishPurchase with isAcknowledgedAndroid=%s acknowledges %j',
    async (isAcknowledgedAndroid, expectedCalls) => {
      const billing = createStoreBilling();
      mockNative.getAvailableItems.mockResolvedValue([createPurchase({ isAcknowledgedAndroid })]);
      await billing.finishPurchase((await billing.queryPurchase())!);
      expect(mockNative.acknowledgePurchaseAndroid.mock.calls).toEqual(expectedCalls);
    },
  );
});
