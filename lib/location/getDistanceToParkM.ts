import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { clampPosition } from '@/lib/map/clampPosition';
import { PARK_BOUNDS } from '@/lib/map/parkBounds';

/** Returns the distance from `position` to the park's bounding box, or 0 inside it. */
export function getDistanceToParkM(position: LatLon): number {
  return getDistanceM(position, clampPosition(position, PARK_BOUNDS));
}
