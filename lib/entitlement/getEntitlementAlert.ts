import type { Entitlement } from './entitlement';
import { isTrialEnding } from './trialTime';

export type EntitlementAlert = 'trial_ending' | 'trial_ended' | 'revoked';

/** What the hiker must be told about a change that they did not make, or null. */
export function getEntitlementAlert(
  previous: Entitlement,
  current: Entitlement,
): EntitlementAlert | null {
  if (isTrialEnding(current) && !isTrialEnding(previous)) return 'trial_ending';
  if (current.state !== 'expired') return null;
  if (previous.state === 'trial') return 'trial_ended';
  return previous.state === 'active' ? 'revoked' : null;
}
