import { canStartTrial, type Entitlement } from './entitlement';
import { getTrialRemainingMs } from './trialTime';

export type EntitlementEvent =
  | { type: 'trial_started' }
  | { type: 'clock_checked' }
  | { type: 'purchase_verified'; productId: string }
  | { type: 'purchase_revoked' };

function advanceTrial(entitlement: Entitlement, nowMs: number): Entitlement {
  const { trialStartedAt, trialCheckedAt } = entitlement;
  if (trialStartedAt === null) return { ...entitlement, state: 'expired' };

  // The start moves back with the clock, so that the time already used stays used.
  const clockSetbackMs = Math.max(0, Date.parse(trialCheckedAt ?? trialStartedAt) - nowMs);
  const advanced: Entitlement = {
    ...entitlement,
    trialStartedAt: new Date(Date.parse(trialStartedAt) - clockSetbackMs).toISOString(),
    trialCheckedAt: new Date(nowMs).toISOString(),
  };
  return getTrialRemainingMs(advanced) > 0 ? advanced : { ...advanced, state: 'expired' };
}

/** The entitlement state machine. Returns `entitlement` itself when `event` does not apply. */
export function reduceEntitlement(
  entitlement: Entitlement,
  event: EntitlementEvent,
  nowMs: number,
): Entitlement {
  const now = new Date(nowMs).toISOString();
  switch (event.type) {
    case 'trial_started':
      if (!canStartTrial(entitlement)) return entitlement;
      return {
        ...entitlement,
        state: 'trial',
        trialUsed: true,
        trialStartedAt: now,
        trialCheckedAt: now,
      };
    case 'clock_checked':
      return entitlement.state === 'trial' ? advanceTrial(entitlement, nowMs) : entitlement;
    case 'purchase_verified':
      return { ...entitlement, state: 'active', productId: event.productId, verifiedAt: now };
    case 'purchase_revoked':
      return entitlement.state === 'active' ? { ...entitlement, state: 'expired' } : entitlement;
  }
}
