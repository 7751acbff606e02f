import { getFixAgeMs } from './fixAge';
import type { LocationFix } from './types';

/** GPS under trees stays within this radius. A larger one comes from cell towers or Wi-Fi. */
const MAX_PRECISE_ACCURACY_M = 100;
/** The fast pace preset, 5.5 km/h. The uncertainty of a fix grows at this rate as it ages. */
const MAX_WALKING_SPEED_MPS = 1.5;

export function isFixPrecise({ accuracyM }: LocationFix): boolean {
  return (accuracyM ?? 0) <= MAX_PRECISE_ACCURACY_M;
}

/** Returns false if `fix` is imprecise and `currentFix`, despite its age, is the closer estimate. */
export function shouldReplaceFix(currentFix: LocationFix | null, fix: LocationFix): boolean {
  if (currentFix === null || !isFixPrecise(currentFix) || isFixPrecise(fix)) return true;
  const maxDisplacementM =
    (getFixAgeMs(currentFix, fix.timestampMs) / 1000) * MAX_WALKING_SPEED_MPS;
  return (fix.accuracyM ?? 0) <= (currentFix.accuracyM ?? 0) + maxDisplacementM;
}
