import { useEntitlementAlerts } from './useEntitlementAlerts';
import { useStoreSync } from './useStoreSync';
import { useTrialClock } from './useTrialClock';

/** Keeps the entitlement current. Mounted once, at the root. */
export function EntitlementMonitor(): null {
  useTrialClock();
  useStoreSync();
  useEntitlementAlerts();
  return null;
}
