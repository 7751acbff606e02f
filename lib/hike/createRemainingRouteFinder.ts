import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import { getCompassPoint } from '@/lib/geo/getCompassPoint';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { buildRoute } from '@/lib/routing/buildRoute';
import { DijkstraSearch } from '@/lib/routing/DijkstraSearch';
import { getSurfaceBreakdown } from '@/lib/routing/getSurfaceBreakdown';
import { reverseSpans } from '@/lib/routing/reverseSpans';
import type { RoutingEngine } from '@/lib/routing/types';

import { hasArrived } from './hasArrived';
import type { RemainingRoute, RouteTarget, StraightLine } from './types';

export type RemainingRouteFinder = (position: LatLon, paceKmh: number) => RemainingRoute;

/**
 * Returns a function that finds the remaining route from a position to `target`. The search runs
 * outwards from `target`, so each location update reuses the nodes that earlier ones settled.
 */
export function createRemainingRouteFinder(
  { network, snapToNetwork }: RoutingEngine,
  target: RouteTarget,
): RemainingRouteFinder {
  const end = snapToNetwork(target.accessPoint ?? target);
  const search = end && new DijkstraSearch(network, network.edgeLengthsM, end);

  return (position, paceKmh) => {
    const lineToTarget = getStraightLine(position, target);
    if (hasArrived(position, target)) return { status: 'arrived', lineToTarget };
    const start = snapToNetwork(position);
    if (start === null) return { status: 'off_trail', lineToTarget };
    const spansFromTarget = search?.findPath(start);
    if (!spansFromTarget) return { status: 'disconnected', lineToTarget };

    const route = buildRoute(network, reverseSpans(spansFromTarget));
    return {
      status: 'ok',
      route,
      movingMinutes: estimateMovingMinutes(route, paceKmh),
      unmarkedDistanceM: getSurfaceBreakdown(route).unmarked,
      lineToTrail: getStraightLine(position, route.geometry[0]),
    };
  };
}

function getStraightLine(start: LatLon, end: LatLon): StraightLine {
  return {
    distanceM: getDistanceM(start, end),
    compassPoint: getCompassPoint(getBearingDeg(start, end)),
  };
}
