import { slicePath } from '@/lib/geo/slicePath';
import type { Coordinate } from '@/lib/geo/types';

import type { FollowedRoute } from './followedRoute';
import type { RoutePosition } from './getRoutePosition';

/** Returns the path from `position` to the end of the route in its direction. */
export function getRemainingPath(route: FollowedRoute, position: RoutePosition): Coordinate[] {
  const endM = position.isReversed ? 0 : route.lengthM;
  return slicePath(route.path, route.distancesM, position.distanceM, endM);
}
