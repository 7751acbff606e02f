import type { LatLon } from '@/lib/geo/types';
import { MAP_BOUNDS } from '@/lib/map/parkBounds';

/** Returns true if the position lies beyond the built-in map. */
export function isFarFromPark({ lat, lon }: LatLon): boolean {
  const [west, south, east, north] = MAP_BOUNDS;
  return lat < south || lat > north || lon < west || lon > east;
}
