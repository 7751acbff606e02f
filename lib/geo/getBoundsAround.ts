import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './getDistanceM';
import type { Bounds, LatLon } from './types';

export const METRES_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the bounding box of the circle of `radiusM` around `center`. */
export function getBoundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const latDelta = radiusM / METRES_PER_LAT_DEGREE;
  const lonDelta = latDelta / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta];
}
