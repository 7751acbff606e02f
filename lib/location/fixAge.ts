import { millisecondsInMinute } from 'date-fns/constants';

import type { LocationFix } from './types';

/** Two missed updates in power saving mode; a hiker covers about 75 m in this time. */
export const STALE_AFTER_MS = 60_000;

export function getFixAgeMs(fix: LocationFix, nowMs: number): number {
  return Math.max(0, nowMs - fix.timestampMs);
}

export function getFixAgeMinutes(fix: LocationFix, nowMs: number): number {
  return Math.floor(getFixAgeMs(fix, nowMs) / millisecondsInMinute);
}

export function isFixStale(fix: LocationFix, nowMs: number): boolean {
  return getFixAgeMs(fix, nowMs) >= STALE_AFTER_MS;
}
