import { METRES_PER_LAT_DEGREE } from './getBoundsAround';
import { RADIANS_PER_DEGREE } from './getDistanceM';
import type { LatLon } from './types';

export interface PathProjection {
  /** The index of the first vertex of the nearest segment. */
  segmentIndex: number;
  /** The position of the nearest point on that segment, from 0 to 1. */
  fraction: number;
  /** The distance from the projected position to the nearest point. */
  distanceM: number;
}

/**
 * Finds the point nearest to `position` on `path`, between the vertices `startIndex` and `endIndex`.
 * It uses an equirectangular projection around `position`, which is accurate within a few kilometres.
 */
export function projectOntoPath(
  position: LatLon,
  path: readonly LatLon[],
  startIndex = 0,
  endIndex = path.length - 1,
): PathProjection {
  const { lat, lon } = position;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let segmentIndex = startIndex;
  let fraction = 0;
  let startX = (path[startIndex].lon - lon) * lonScale;
  let startY = path[startIndex].lat - lat;
  let minSquaredDistance = startX * startX + startY * startY;
  for (let index = startIndex; index < endIndex; index++) {
    const end = path[index + 1];
    const deltaX = (end.lon - lon) * lonScale - startX;
    const deltaY = end.lat - lat - startY;
    const ratio = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
    // The ratio of a zero-length segment is NaN, which also gives 0.
    const clampedRatio = ratio > 1 ? 1 : ratio > 0 ? ratio : 0;
    const nearestX = startX + clampedRatio * deltaX;
    const nearestY = startY + clampedRatio * deltaY;
    const squaredDistance = nearestX * nearestX + nearestY * nearestY;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      segmentIndex = index;
      fraction = clampedRatio;
    }
    startX += deltaX;
    startY += deltaY;
  }
  return {
    segmentIndex,
    fraction,
    distanceM: Math.sqrt(minSquaredDistance) * METRES_PER_LAT_DEGREE,
  };
}
