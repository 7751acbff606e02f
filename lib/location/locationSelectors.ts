import { isFixPrecise } from './fixAccuracy';
import { isFarFromPark } from './isFarFromPark';
import type { LocationFix, LocationSnapshot, LocationStatus } from './types';

/** Returns true if the system lets the app read a position, precise or not. */
export function selectCanLocate({ access }: LocationSnapshot): boolean {
  if (!access?.isServiceEnabled) return false;
  return access.permission === 'precise' || access.permission === 'approximate';
}

/** An approximate or imprecise fix can be kilometres off, so no distance or time is computed from one. */
export function selectPreciseFix({ access, fix }: LocationSnapshot): LocationFix | null {
  return access?.permission === 'precise' && fix !== null && isFixPrecise(fix) ? fix : null;
}

/** Returns the first unmet condition for a current, precise fix in the park, or `ready`. */
export function selectLocationStatus(snapshot: LocationSnapshot): LocationStatus {
  const { access, fix } = snapshot;
  if (access === null) return 'waiting';
  // iOS reports every permission as denied while the service is off, so the service comes first.
  if (!access.isServiceEnabled) return 'services_off';
  if (access.permission !== 'precise') return access.permission;
  if (fix === null) return snapshot.hasTimedOut ? 'timed_out' : 'waiting';
  if (snapshot.isStale) return 'stale';
  if (isFarFromPark(fix)) return 'far';
  return isFixPrecise(fix) ? 'ready' : 'weak_signal';
}
