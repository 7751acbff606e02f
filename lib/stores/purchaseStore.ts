import { withTimeout } from '@/lib/async/withTimeout';
import type { Product, Receipt } from '@/lib/services/Billing';

import { defineStore } from './defineStore';
import { entitlementStore } from './entitlementStore';

/** Long enough for a weak mobile signal. */
export const PRODUCT_TIMEOUT_MS = 10_000;

/** Includes the time spent in the store's own sheet. A later purchase is still granted. */
export const TRANSACTION_TIMEOUT_MS = 60_000;

export type PurchaseNotice =
  'unreachable' | 'pending' | 'cancelled' | 'not_found' | 'already_owned';

interface PurchaseState {
  product: Product | null;
  /** The store request in progress. There is one at a time, so a double tap buys once. */
  operation: 'product' | 'purchase' | 'restore' | null;
  /** The outcome of the latest request, when it granted nothing. */
  notice: PurchaseNotice | null;
  loadProduct(): Promise<void>;
  buyPass(): Promise<void>;
  restorePass(): Promise<void>;
}

export const purchaseStore = defineStore<PurchaseState>((set, get, services) => {
  const { billing } = services;
  let latestRequest: Promise<PurchaseNotice | null> | undefined;

  // A pass that arrives by any route, such as an approved payment, makes the notice obsolete.
  entitlementStore.getStore(services).subscribe(({ entitlement }) => {
    if (entitlement.state === 'active') set({ notice: null });
  });

  async function runOperation(
    operation: NonNullable<PurchaseState['operation']>,
    timeoutMs: number,
    sendRequest: () => Promise<PurchaseNotice | null>,
  ): Promise<void> {
    if (get().operation) return;
    set({ operation, notice: null });
    const request = sendRequest().catch(() => 'unreachable' as const);
    latestRequest = request;
    const notice = await withTimeout(request, timeoutMs).catch(() => 'unreachable' as const);
    set({ operation: null, notice });
    // An answer that arrives after the timeout corrects the notice of its own request.
    void request.then((lateNotice) => {
      if (request === latestRequest) set({ notice: lateNotice });
    });
  }

  /** Resolves to null after granting `receipt`, and to `notice` when there is none. */
  async function grantReceipt(
    receipt: Receipt | null,
    notice: PurchaseNotice | null,
  ): Promise<PurchaseNotice | null> {
    if (!receipt) return notice;
    await entitlementStore.getStore(services).getState().grantPurchase(receipt);
    return null;
  }

  return {
    product: null,
    operation: null,
    notice: null,

    loadProduct() {
      // A payment that awaits approval is still pending when the screen opens again.
      const notice = get().notice === 'pending' ? 'pending' : null;
      return runOperation('product', PRODUCT_TIMEOUT_MS, async () => {
        set({ product: await billing.getProduct() });
        return notice;
      });
    },

    buyPass() {
      return runOperation('purchase', TRANSACTION_TIMEOUT_MS, async () => {
        const result = await billing.purchase();
        if (result.status === 'purchased') return grantReceipt(result.receipt, null);
        if (result.status !== 'already_owned') return result.status;
        // "Already owned" carries no receipt, so only a query can grant the pass.
        return grantReceipt(await billing.queryPurchase(), 'already_owned');
      });
    },

    restorePass() {
      return runOperation('restore', TRANSACTION_TIMEOUT_MS, async () =>
        grantReceipt(await billing.restore(), 'not_found'),
      );
    },
  };
});
