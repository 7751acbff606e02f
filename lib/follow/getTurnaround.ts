import { getSunset } from '@/lib/daylight/getSunset';
import { getCoordinateAtDistance } from '@/lib/geo/linearReferencing';
import type { LatLon } from '@/lib/geo/types';

import type { ReturnPlan, WayToStart } from './createReturnPlan';
import type { FollowState } from './followState';
import { getRoutePosition } from './getRoutePosition';
import { getTurnaroundTime } from './getTurnaroundTime';

export interface Turnaround {
  status: 'upcoming' | 'due' | 'after_sunset';
  timeMs: number;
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

export function getTurnaround(
  { session, route, progress }: FollowState,
  plan: ReturnPlan,
  wayToStart: WayToStart,
  paceKmh: number,
  nowMs: number,
): Turnaround {
  const date = new Date(nowMs);
  const sunsetMs = getSunset(date).getTime();
  const timeMs = getTurnaroundTime({
    samples: plan.samples,
    position: getRoutePosition(route, progress),
    positionTimeMs: progress.timestampMs ?? session.startTimeMs,
    wayToStart,
    paceKmh,
    date,
  }).getTime();
  const status = nowMs >= sunsetMs ? 'after_sunset' : nowMs >= timeMs ? 'due' : 'upcoming';
  return { status, timeMs, sunsetMs, wayToStart };
}
