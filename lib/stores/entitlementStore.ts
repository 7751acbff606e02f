import { type Entitlement, INITIAL_ENTITLEMENT } from '@/lib/entitlement/entitlement';
import { type EntitlementEvent, reduceEntitlement } from '@/lib/entitlement/reduceEntitlement';
import { storedEntitlement } from '@/lib/entitlement/storedEntitlement';
import { getNextCheckDelayMs } from '@/lib/entitlement/trialTime';
import type { Receipt } from '@/lib/services/Billing';

import { defineStore } from './defineStore';

interface EntitlementState {
  entitlement: Entitlement;
  hydrateStore(): Promise<void>;
  startTrial(): Promise<void>;
  /** Checks the trial now, every minute and at its expiry, until the returned function is called. */
  startTrialClock(): () => void;
  /** Activates and stores the pass, then acknowledges the purchase in the background. */
  grantPurchase(receipt: Receipt): Promise<void>;
  revokePurchase(): Promise<void>;
  /** Grants a purchase that the store holds, such as one left open when the app was killed. */
  syncWithStore(): Promise<void>;
}

/** A failed store request leaves the entitlement as it is; the next sync repeats the request. */
function ignoreStoreError(): null {
  return null;
}

export const entitlementStore = defineStore<EntitlementState>((set, get, services) => {
  let hydration: Promise<void> | undefined;

  async function loadEntitlement(): Promise<void> {
    const stored = await storedEntitlement.readValue(services);
    // Checked before it is published, so that an expired trial never unlocks a frame.
    const entitlement = reduceEntitlement(stored, { type: 'clock_checked' }, Date.now());
    set({ entitlement });
    if (entitlement !== stored) void storedEntitlement.writeValue(services, entitlement);
  }

  /** Resolves to false when the changed entitlement could not be stored. */
  async function applyEvent(event: EntitlementEvent): Promise<boolean> {
    const entitlement = reduceEntitlement(get().entitlement, event, Date.now());
    if (entitlement === get().entitlement) return true;
    set({ entitlement });
    return storedEntitlement.writeValue(services, entitlement);
  }

  async function dispatchEvent(event: EntitlementEvent): Promise<boolean> {
    await get().hydrateStore();
    return applyEvent(event);
  }

  return {
    entitlement: INITIAL_ENTITLEMENT,
    hydrateStore: () => (hydration ??= loadEntitlement()),

    async startTrial() {
      await dispatchEvent({ type: 'trial_started' });
    },

    startTrialClock() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let isStopped = false;

      async function checkTrial(): Promise<void> {
        await get().hydrateStore();
        if (isStopped) return;
        // The next check does not wait for the write, so slow storage cannot delay the expiry.
        void applyEvent({ type: 'clock_checked' });
        const { entitlement } = get();
        if (entitlement.state === 'trial')
          timer = setTimeout(checkTrial, getNextCheckDelayMs(entitlement));
      }

      void checkTrial();
      return () => {
        isStopped = true;
        clearTimeout(timer);
      };
    },

    async grantPurchase(receipt) {
      const isStored = await dispatchEvent({
        type: 'purchase_verified',
        productId: receipt.productId,
      });
      if (isStored) void services.billing.finishPurchase(receipt).catch(ignoreStoreError);
    },

    async revokePurchase() {
      await dispatchEvent({ type: 'purchase_revoked' });
    },

    async syncWithStore() {
      const receipt = await services.billing.queryPurchase().catch(ignoreStoreError);
      if (receipt) await get().grantPurchase(receipt);
    },
  };
});
