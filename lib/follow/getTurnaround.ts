import { getSunset } from '@/lib/daylight/getSunset';
import { getSunTimes } from '@/lib/daylight/getSunTimes';
import { getCoordinateAtDistance } from '@/lib/geo/linearReferencing';
import type { LatLon } from '@/lib/geo/types';

import type { ReturnPlan, WayToStart } from './createReturnPlan';
import type { FollowState } from './followState';
import { getRoutePosition } from './getRoutePosition';
import { getTurnaroundTime } from './getTurnaroundTime';

/** Closer than this, the start is in sight. */
const MAX_AT_START_DISTANCE_M = 50;

export interface Turnaround {
  status: 'before_sunrise' | 'upcoming' | 'due' | 'after_sunset';
  /** True if there is no way back to walk. */
  isAtStart: boolean;
  timeMs: number;
  sunriseMs: number;
  sunsetMs: number;
  wayToStart: WayToStart;
}

/** Returns the way to the start from the hiker, who is at `position` after a wrong turn. */
export function findWayToStart(
  { route, progress }: Pick<FollowState, 'route' | 'progress'>,
  plan: ReturnPlan,
  position: LatLon | null,
): WayToStart {
  const { distanceM } = getRoutePosition(route, progress);
  const matchedPosition = getCoordinateAtDistance(route.path, route.distancesM, distanceM);
  const isOffRoute = progress.status === 'off_route' && position !== null;
  return plan.findWayToStart(isOffRoute ? position : matchedPosition, distanceM);
}

/** Returns null while the last position is from an earlier day, as the walk may be over. */
export function getTurnaround(
  { session, route, progress }: FollowState,
  plan: ReturnPlan,
  wayToStart: WayToStart,
  paceKmh: number,
  nowMs: number,
): Turnaround | null {
  const { sunrise, sunset } = getSunTimes(new Date(nowMs));
  const sunriseMs = sunrise.getTime();
  const sunsetMs = sunset.getTime();
  const positionTimeMs = progress.timestampMs ?? session.startTimeMs;
  if (getSunset(new Date(positionTimeMs)) < sunset) return null;

  const timeMs = getTurnaroundTime({
    samples: plan.samples,
    position: getRoutePosition(route, progress),
    positionTimeMs,
    wayToStart,
    paceKmh,
    sunsetMs,
  }).getTime();

  function getStatus(): Turnaround['status'] {
    if (nowMs >= sunsetMs) return 'after_sunset';
    if (nowMs >= timeMs) return 'due';
    return nowMs < sunriseMs ? 'before_sunrise' : 'upcoming';
  }

  const isAtStart = wayToStart.distanceM < MAX_AT_START_DISTANCE_M;
  return { status: getStatus(), isAtStart, timeMs, sunriseMs, sunsetMs, wayToStart };
}

/** True once the turnaround time has passed. */
export function isTurnaroundOverdue({ status }: Turnaround): boolean {
  return status === 'due' || status === 'after_sunset';
}
