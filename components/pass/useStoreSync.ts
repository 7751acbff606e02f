import { useEffect } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { useIsForeground, useIsOnline } from '@/lib/stores/deviceStore';
import { entitlementStore } from '@/lib/stores/entitlementStore';

/** Follows the store's events, and queries it at launch, on foreground and on reconnection. */
export function useStoreSync(): void {
  const services = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    const { grantPurchase, revokePurchase } = entitlementStore.getStore(services).getState();
    const unsubscribePurchases = services.billing.onPurchased(
      (receipt) => void grantPurchase(receipt),
    );
    const unsubscribeRevocations = services.billing.onRevoked(() => void revokePurchase());
    return () => {
      unsubscribePurchases();
      unsubscribeRevocations();
    };
  }, [services]);

  // Also runs offline, where both stores answer from the device and can still grant a purchase.
  useEffect(() => {
    if (isForeground) void entitlementStore.getStore(services).getState().syncWithStore();
  }, [services, isForeground, isOnline]);
}
