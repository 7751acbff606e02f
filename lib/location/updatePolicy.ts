import { getDistanceM } from '@/lib/geo/getDistanceM';

import { isFixPrecise } from './fixAccuracy';
import type { LocationFix, LocationUpdateMode } from './types';

/** An update is due after `intervalMs` or `distanceM`, whichever comes first. */
export const UPDATE_POLICIES: Record<
  LocationUpdateMode,
  { intervalMs: number; distanceM: number }
> = {
  normal: { intervalMs: 10_000, distanceM: 20 },
  power_saving: { intervalMs: 30_000, distanceM: Infinity },
};

/** A fix that the system delivers slightly early must not postpone the update by an interval. */
const DELIVERY_JITTER_MS = 900;

/** Returns true if `fix` should replace `previousFix`. */
export function isUpdateDue(
  previousFix: LocationFix | null,
  fix: LocationFix,
  mode: LocationUpdateMode,
): boolean {
  if (previousFix === null) return true;
  // A watch often starts with a cell tower's estimate, seconds before the first GPS fix.
  if (isFixPrecise(fix) && !isFixPrecise(previousFix)) return true;
  const { intervalMs, distanceM } = UPDATE_POLICIES[mode];
  // The absolute value keeps updates coming after the clock is set back.
  const elapsedMs = Math.abs(fix.timestampMs - previousFix.timestampMs);
  return (
    elapsedMs >= intervalMs - DELIVERY_JITTER_MS || getDistanceM(previousFix, fix) >= distanceM
  );
}
