import { createFakeBilling, FAKE_RECEIPT, type FakeBillingState } from '@/dev/billing.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import { storedEntitlement } from '@/lib/entitlement/storedEntitlement';
import type { Services } from '@/lib/services/Services';

import { entitlementStore } from '../entitlementStore';
import { PRODUCT_TIMEOUT_MS, purchaseStore, TRANSACTION_TIMEOUT_MS } from '../purchaseStore';

function setUpStores(billingState: Partial<FakeBillingState> = {}) {
  const fakes = { billing: createFakeBilling(), storage: createFakeStorage() };
  const services = fakes as typeof fakes & Services;
  fakes.billing.controls.setState(billingState);
  return {
    services,
    getPurchase: purchaseStore.getStore(services).getState,
    getBilling: fakes.billing.controls.getState,
    getEntitlementState: () => entitlementStore.getStore(services).getState().entitlement.state,
  };
}

beforeEach(() => void jest.useFakeTimers());

test('a purchase is stored before it is acknowledged', async () => {
  const { services, getPurchase } = setUpStores();
  const storedStates: string[] = [];
  services.billing.finishPurchase = async () => {
    storedStates.push((await storedEntitlement.readValue({ ...services })).state);
  };
  await getPurchase().buyPass();
  await jest.advanceTimersByTimeAsync(0);
  expect(storedStates).toEqual(['active']);
});

test('a purchase that cannot be stored unlocks but is not acknowledged', async () => {
  const { services, getPurchase, getBilling, getEntitlementState } = setUpStores();
  services.storage.controls.setState({ isWriteFailing: true });
  await getPurchase().buyPass();
  await jest.advanceTimersByTimeAsync(0);
  expect(getEntitlementState()).toBe('active');
  expect(getBilling().finishedTransactionIds).toEqual([]);
});

test('a double tap buys once', async () => {
  const { getPurchase, getBilling } = setUpStores();
  await Promise.all([getPurchase().buyPass(), getPurchase().buyPass()]);
  expect(getBilling().purchaseCount).toBe(1);
});

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'unreachable'],
  ['pending', 'pending'],
] as const)(
  'the outcome "%s" grants nothing and ends with the notice "%s"',
  async (purchaseOutcome, notice) => {
    const { getPurchase, getEntitlementState } = setUpStores({ purchaseOutcome });
    await getPurchase().buyPass();
    expect(getPurchase()).toMatchObject({ operation: null, notice });
    expect(getEntitlementState()).toBe('none');
  },
);

test('the pending notice outlasts a reload of the price', async () => {
  const { getPurchase } = setUpStores({ purchaseOutcome: 'pending' });
  await getPurchase().buyPass();
  await getPurchase().loadProduct();
  expect(getPurchase().notice).toBe('pending');
});

test('an approved payment clears the pending notice', async () => {
  const { services, getPurchase } = setUpStores({ purchaseOutcome: 'pending' });
  await getPurchase().buyPass();
  await entitlementStore.getStore(services).getState().grantPurchase(FAKE_RECEIPT);
  expect(getPurchase().notice).toBeNull();
});

test('field case: "already owned" grants the pass through a new query', async () => {
  const { getPurchase, getBilling, getEntitlementState } = setUpStores({ ownership: 'owned' });
  await getPurchase().buyPass();
  await jest.advanceTimersByTimeAsync(0);
  expect(getEntitlementState()).toBe('active');
  expect(getBilling().finishedTransactionIds).toEqual([FAKE_RECEIPT.transactionId]);
});

test('field case: "already owned" grants nothing when the query finds no purchase', async () => {
  const { services, getPurchase, getEntitlementState } = setUpStores();
  services.billing.purchase = async () => ({ status: 'already_owned' });
  await getPurchase().buyPass();
  expect(getPurchase()).toMatchObject({ operation: null, notice: 'already_owned' });
  expect(getEntitlementState()).toBe('none');
});

test.each([
  ['loadProduct', PRODUCT_TIMEOUT_MS],
  ['buyPass', TRANSACTION_TIMEOUT_MS],
  ['restorePass', TRANSACTION_TIMEOUT_MS],
] as const)('%s times out when the store never answers', async (action, timeoutMs) => {
  const { getPurchase } = setUpStores({ availability: 'unresponsive' });
  void getPurchase()[action]();
  await jest.advanceTimersByTimeAsync(timeoutMs);
  expect(getPurchase()).toMatchObject({ operation: null, notice: 'unreachable' });
});

test('a purchase that completes after the timeout is granted', async () => {
  const { getPurchase, getEntitlementState } = setUpStores({ delayMs: TRANSACTION_TIMEOUT_MS + 1 });
  void getPurchase().buyPass();
  await jest.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS + 1);
  expect(getEntitlementState()).toBe('active');
  expect(getPurchase().notice).toBeNull();
});

test('a price that arrives after its timeout keeps the notice of a later request', async () => {
  const { services, getPurchase } = setUpStores({ delayMs: 2 * PRODUCT_TIMEOUT_MS });
  void getPurchase().loadProduct();
  await jest.advanceTimersByTimeAsync(PRODUCT_TIMEOUT_MS);
  services.billing.controls.setState({ delayMs: 0 });
  await getPurchase().restorePass();
  await jest.advanceTimersByTimeAsync(PRODUCT_TIMEOUT_MS);
  expect(getPurchase().notice).toBe('not_found');
});
