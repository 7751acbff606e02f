import type { LatLon } from './types';

/** The IUGG mean radius, which turf also uses in the park data build. */
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance between `start` and `end`. */
export function getDistanceM(start: LatLon, end: LatLon): number {
  const latSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
