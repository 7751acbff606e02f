import { RADIANS_PER_DEGREE } from './getDistanceM';
import type { LatLon } from './types';

/** Returns the initial bearing from `start` to `end`, clockwise from north, in [0, 360). */
export function getBearingDeg(start: LatLon, end: LatLon): number {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLat = end.lat * RADIANS_PER_DEGREE;
  const lonDelta = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(endLat);
  const north =
    Math.cos(startLat) * Math.sin(endLat) -
    Math.sin(startLat) * Math.cos(endLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
