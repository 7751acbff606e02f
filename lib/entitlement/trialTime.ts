import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Entitlement } from './entitlement';

export const TRIAL_DURATION_MS = 60 * millisecondsInMinute;

/** Leaves time to buy the pass or to note the way back. */
const TRIAL_WARNING_MINUTES = 10;

/** The trial time that remained at the latest check, or 0 outside a trial. */
export function getTrialRemainingMs({
  state,
  trialStartedAt,
  trialCheckedAt,
}: Entitlement): number {
  if (state !== 'trial' || trialStartedAt === null) return 0;
  const elapsedMs = differenceInMilliseconds(trialCheckedAt ?? trialStartedAt, trialStartedAt);
  return Math.max(0, TRIAL_DURATION_MS - Math.max(0, elapsedMs));
}

export function getTrialRemainingMinutes(entitlement: Entitlement): number {
  return Math.ceil(getTrialRemainingMs(entitlement) / millisecondsInMinute);
}

export function isTrialEnding(entitlement: Entitlement): boolean {
  return (
    entitlement.state === 'trial' && getTrialRemainingMinutes(entitlement) <= TRIAL_WARNING_MINUTES
  );
}

/** The delay until the remaining time is a whole minute, so that the last check lands on expiry. */
export function getNextCheckDelayMs(entitlement: Entitlement): number {
  return getTrialRemainingMs(entitlement) % millisecondsInMinute || millisecondsInMinute;
}
