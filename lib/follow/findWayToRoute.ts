import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { interpolateCoordinate } from '@/lib/geo/interpolateCoordinate';
import { getCoordinateAtDistance, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import { measurePath } from '@/lib/geo/measurePath';
import { projectOntoPath } from '@/lib/geo/projectOntoPath';
import type { LatLon } from '@/lib/geo/types';
import type { RoutingEngine } from '@/lib/routing/types';

import { findRoutePasses, type FollowedRoute } from './followedRoute';

/** A vertex this close to the route is on it, so the way to the route ends there. */
const REJOIN_OFFSET_M = 5;
/** The direction to set off in is that of the point this far along the way. */
const BEARING_LOOKAHEAD_M = 40;

export interface WayToRoute {
  /** From the hiker's position to the route. */
  path: LatLon[];
  distanceM: number;
  ascentM: number;
  bearingDeg: number;
  isAlongTrails: boolean;
}

/** Returns the way from `position` to `route`: along trails, or else in a straight line. */
export function findWayToRoute(
  engine: RoutingEngine,
  route: FollowedRoute,
  position: LatLon,
  lastMatchedDistanceM: number,
): WayToRoute {
  const { path, distancesM } = route;
  const { segmentIndex, fraction } = projectOntoPath(position, path);
  const nearest = interpolateCoordinate(path[segmentIndex], path[segmentIndex + 1], fraction);
  const targets = [nearest, getCoordinateAtDistance(path, distancesM, lastMatchedDistanceM)];
  const search = engine.searchFrom(position);
  const geometry = search?.findNearest(targets)[0]?.route.geometry ?? [];
  const rejoinIndex = geometry.findIndex(
    (vertex) => findRoutePasses(route, vertex, REJOIN_OFFSET_M).length > 0,
  );

  // At index 0 the nearest trail is the route itself; at -1 no trail leads to it.
  if (rejoinIndex < 1) {
    return {
      path: [position, nearest],
      distanceM: getDistanceM(position, nearest),
      ascentM: 0,
      bearingDeg: getBearingDeg(position, nearest),
      isAlongTrails: false,
    };
  }
  const way = [{ ...geometry[0], lat: position.lat, lon: position.lon }].concat(
    geometry.slice(0, rejoinIndex + 1),
  );
  const { distanceM, ascentM } = measurePath(way);
  const lookahead = getCoordinateAtDistance(way, getCumulativeDistancesM(way), BEARING_LOOKAHEAD_M);
  const bearingDeg = getBearingDeg(position, lookahead);
  return { path: way, distanceM, ascentM, bearingDeg, isAlongTrails: true };
}
