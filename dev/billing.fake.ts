import { createStore, type StoreApi } from 'zustand/vanilla';

import { PASS_PRODUCT_ID } from '@/lib/entitlement/passProductId';
import type { Billing, Receipt } from '@/lib/services/Billing';

const FAKE_PRICE = '€4.99';

export const FAKE_RECEIPT: Receipt = { productId: PASS_PRODUCT_ID, transactionId: 'fake-1' };

export const OWNERSHIP_STATES = ['none', 'pending', 'owned', 'revoked'] as const;
export type Ownership = (typeof OWNERSHIP_STATES)[number];

export interface FakeBillingState {
  /** `unresponsive` never settles a call. */
  availability: 'available' | 'unreachable' | 'unresponsive';
  purchaseOutcome: 'succeed' | 'cancel' | 'fail' | 'pending';
  delayMs: number;
  /** A change from `pending` to `owned` fires `onPurchased`; one to `revoked` fires `onRevoked`. */
  ownership: Ownership;
  purchaseCount: number;
  restoreCount: number;
  finishedTransactionIds: string[];
}

export interface FakeBilling extends Billing {
  controls: StoreApi<FakeBillingState>;
}

export function createFakeBilling(): FakeBilling {
  const controls = createStore<FakeBillingState>(() => ({
    availability: 'available',
    purchaseOutcome: 'succeed',
    delayMs: 0,
    ownership: 'none',
    purchaseCount: 0,
    restoreCount: 0,
    finishedTransactionIds: [],
  }));
  const { getState, setState } = controls;
  const revocationListeners = new Set<() => void>();

  function emitRevocation(): void {
    revocationListeners.forEach((listener) => listener());
  }

  controls.subscribe(({ ownership }, previous) => {
    if (ownership === 'revoked' && previous.ownership !== 'revoked') emitRevocation();
  });

  async function simulateRequest(): Promise<void> {
    const { availability, delayMs } = getState();
    if (availability === 'unresponsive') await new Promise(() => {});
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (availability === 'unreachable') throw new Error('Fake store: availability=unreachable');
  }

  async function queryPurchase(): Promise<Receipt | null> {
    await simulateRequest();
    if (getState().ownership === 'revoked') emitRevocation();
    return getState().ownership === 'owned' ? FAKE_RECEIPT : null;
  }

  return {
    controls,
    queryPurchase,

    async getProduct() {
      await simulateRequest();
      return { productId: PASS_PRODUCT_ID, price: FAKE_PRICE };
    },

    async purchase() {
      setState({ purchaseCount: getState().purchaseCount + 1 });
      await simulateRequest();
      if (getState().ownership === 'owned') return { status: 'already_owned' };
      switch (getState().purchaseOutcome) {
        case 'succeed':
          setState({ ownership: 'owned' });
          return { status: 'purchased', receipt: FAKE_RECEIPT };
        case 'pending':
          setState({ ownership: 'pending' });
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        case 'fail':
          throw new Error('Fake store: purchaseOutcome=fail');
      }
    },

    async restore() {
      setState({ restoreCount: getState().restoreCount + 1 });
      return queryPurchase();
    },

    async finishPurchase({ transactionId }) {
      await simulateRequest();
      const finishedIds = new Set(getState().finishedTransactionIds).add(transactionId);
      setState({ finishedTransactionIds: [...finishedIds] });
    },

    onPurchased(listener) {
      return controls.subscribe(({ ownership }, previous) => {
        if (ownership === 'owned' && previous.ownership === 'pending') listener(FAKE_RECEIPT);
      });
    },

    onRevoked(listener) {
      revocationListeners.add(listener);
      return () => revocationListeners.delete(listener);
    },
  };
}
