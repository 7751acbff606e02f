import { measurePath } from '@/lib/geo/measurePath';
import type { Coordinate, LatLon, PathMetrics } from '@/lib/geo/types';
import type { ParkData } from '@/lib/park/types';
import type { PoiAlongPath } from '@/lib/routing/findPoisAlongPath';
import type { RoutingEngine } from '@/lib/routing/types';

import { findNextPoi } from './findNextPoi';
import { findWayToRoute, type WayToRoute } from './findWayToRoute';
import type { FollowState } from './followState';
import { getRemainingPath } from './getRemainingPath';
import { getRoutePosition } from './getRoutePosition';
import { getProgressM } from './hypotheses';

export interface Guidance {
  isReversed: boolean;
  progressM: number;
  remainingPath: Coordinate[];
  /** After a wrong turn, this includes the way back to the route. */
  remaining: Pick<PathMetrics, 'distanceM' | 'ascentM'>;
  nextPoi: PoiAlongPath | null;
  /** Null on the route, and without a `position`. */
  wayToRoute: WayToRoute | null;
}

/** Returns what the hiker is shown while following. `position` is the latest fix. */
export function getGuidance(
  engine: RoutingEngine,
  park: Pick<ParkData, 'pois'>,
  { route, progress }: Pick<FollowState, 'route' | 'progress'>,
  position: LatLon | null,
): Guidance {
  const routePosition = getRoutePosition(route, progress);
  const remainingPath = getRemainingPath(route, routePosition);
  const { distanceM, ascentM } = measurePath(remainingPath);
  const isAway = progress.status === 'off_route' || progress.status === 'not_joined';
  const wayToRoute =
    isAway && position ? findWayToRoute(engine, route, position, routePosition.distanceM) : null;
  const detour = progress.status === 'off_route' ? wayToRoute : null;
  return {
    isReversed: routePosition.isReversed,
    progressM: getProgressM(route, routePosition),
    remainingPath,
    remaining: {
      distanceM: distanceM + (detour?.distanceM ?? 0),
      ascentM: ascentM + (detour?.ascentM ?? 0),
    },
    nextPoi: findNextPoi(park, remainingPath),
    wayToRoute,
  };
}
