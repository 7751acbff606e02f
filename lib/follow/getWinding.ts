import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';
import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';

import type { FollowedRoute } from './followedRoute';

/** The area over the squared length: 0.08 for a circle, and near 0 for an out-and-back route. */
const MIN_AREA_RATIO = 0.005;

export type Winding = 'clockwise' | 'anticlockwise';

/** Returns the winding of `route` by the shoelace formula, or null if it encloses no area. */
export function getWinding(
  { path, lengthM, isLoop }: FollowedRoute,
  isReversed: boolean,
): Winding | null {
  if (!isLoop) return null;
  const doubledArea = path.reduce((sum, start, index) => {
    const end = path[(index + 1) % path.length];
    return sum + (end.lon - start.lon) * (end.lat + start.lat);
  }, 0);
  const areaM2 =
    (doubledArea / 2) * METRES_PER_LAT_DEGREE ** 2 * Math.cos(path[0].lat * RADIANS_PER_DEGREE);
  if (Math.abs(areaM2) < MIN_AREA_RATIO * lengthM ** 2) return null;
  return areaM2 > 0 === isReversed ? 'anticlockwise' : 'clockwise';
}
