import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import { getCompassPoint } from '@/lib/geo/getCompassPoint';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { getSurfaceBreakdown } from '@/lib/routing/getSurfaceBreakdown';
import type { RoutingEngine } from '@/lib/routing/types';

import type { RemainingRoute, StraightLine } from './types';

/** Within this distance a place is in sight, and a fix under trees is no more exact. */
export const ARRIVAL_RADIUS_M = 30;

/** A POI is reached at its `accessPoint`, which can be some way from a lake's or a hill's centre. */
export type RouteTarget = LatLon & { accessPoint?: LatLon };

export function hasArrived(position: LatLon, target: RouteTarget): boolean {
  return [target, target.accessPoint ?? target].some(
    (point) => getDistanceM(position, point) <= ARRIVAL_RADIUS_M,
  );
}

/** Returns what is left of the way from `position` to `target`. */
export function getRemainingRoute(
  engine: RoutingEngine,
  position: LatLon,
  target: RouteTarget,
  paceKmh: number,
): RemainingRoute {
  const lineToTarget = getStraightLine(position, target);
  if (hasArrived(position, target)) return { status: 'arrived', lineToTarget };
  const result = engine.measureRoute(position, target.accessPoint ?? target);
  if (result.status !== 'ok') return { status: result.status, lineToTarget };
  return {
    status: 'ok',
    route: result,
    movingMinutes: estimateMovingMinutes(result, paceKmh),
    unmarkedDistanceM: getSurfaceBreakdown(result).unmarked,
    lineToTrail: getStraightLine(position, result.geometry[0]),
  };
}

function getStraightLine(start: LatLon, end: LatLon): StraightLine {
  return {
    distanceM: getDistanceM(start, end),
    compassPoint: getCompassPoint(getBearingDeg(start, end)),
  };
}
