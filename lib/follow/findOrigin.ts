import { getDistanceM } from '@/lib/geo/getDistanceM';
import { slicePath } from '@/lib/geo/slicePath';
import type { Coordinate, LatLon } from '@/lib/geo/types';
import { isTrailhead } from '@/lib/park/isTrailhead';
import type { Poi } from '@/lib/park/types';

import type { FollowedRoute } from './followedRoute';
import type { RoutePosition } from './getRoutePosition';

/** A hiker who joins a route this close to parking or a bus stop has come from there. */
const MAX_APPROACH_DISTANCE_M = 350;

/** Returns the nearest parking place or transit stop within `radiusM` of `position`. */
export function findTrailhead(pois: readonly Poi[], position: LatLon, radiusM: number): Poi | null {
  const trailheads = pois
    .filter(isTrailhead)
    .map((poi) => ({ poi, distanceM: getDistanceM(poi, position) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return trailheads[0]?.poi ?? null;
}

/**
 * Returns where along `route` the walk began: at `join` if that is at another trailhead than the
 * route's own start, and otherwise at that start.
 */
export function findOriginDistanceM(
  pois: readonly Poi[],
  route: FollowedRoute,
  join: RoutePosition,
  position: LatLon,
): number {
  const startIndex = join.isReversed && !route.isLoop ? route.path.length - 1 : 0;
  const trailhead = findTrailhead(pois, position, MAX_APPROACH_DISTANCE_M);
  const isOtherTrailhead =
    trailhead && getDistanceM(trailhead, route.path[startIndex]) > MAX_APPROACH_DISTANCE_M;
  return isOtherTrailhead ? join.distanceM : route.distancesM[startIndex];
}

/** Returns the loop `route` as a path that starts and ends `startM` along it. */
export function rotateLoop(
  { path, distancesM, lengthM }: FollowedRoute,
  startM: number,
): Coordinate[] {
  return slicePath(path, distancesM, startM, lengthM).concat(
    slicePath(path, distancesM, 0, startM),
  );
}
