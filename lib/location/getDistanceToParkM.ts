import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { PARK_BOUNDS } from '@/lib/map/parkBounds';

/** Just outside the mapped area a hiker still sees the park on the map, and can walk back. */
const FAR_DISTANCE_M = 1000;

/** Returns the distance from `position` to the edge of the mapped area, or 0 inside it. */
export function getDistanceToParkM(position: LatLon): number {
  const [west, south, east, north] = PARK_BOUNDS;
  return getDistanceM(position, {
    lat: Math.min(Math.max(position.lat, south), north),
    lon: Math.min(Math.max(position.lon, west), east),
  });
}

export function isFarFromPark(position: LatLon): boolean {
  return getDistanceToParkM(position) > FAR_DISTANCE_M;
}
