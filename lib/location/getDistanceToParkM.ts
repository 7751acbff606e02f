import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { Bounds, LatLon } from '@/lib/geo/types';
import { MAP_BOUNDS, PARK_BOUNDS } from '@/lib/map/parkBounds';

/** Returns the distance from `position` to the park's bounding box, or 0 inside it. */
export function getDistanceToParkM(position: LatLon): number {
  return getDistanceToBoundsM(position, PARK_BOUNDS);
}

/** Returns true if `position` lies beyond the built-in map. */
export function isFarFromPark(position: LatLon): boolean {
  return getDistanceToBoundsM(position, MAP_BOUNDS) > 0;
}

function getDistanceToBoundsM(position: LatLon, [west, south, east, north]: Bounds): number {
  return getDistanceM(position, {
    lat: Math.min(Math.max(position.lat, south), north),
    lon: Math.min(Math.max(position.lon, west), east),
  });
}
