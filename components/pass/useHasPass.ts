import { hasPass } from '@/lib/entitlement/entitlement';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** True with a paid pass or a running trial. */
export function useHasPass(): boolean {
  return useAppStore(entitlementStore, (state) => hasPass(state.entitlement));
}
