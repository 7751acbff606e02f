import type { Coordinate } from './types';

/** Returns the point at `fraction` (0 to 1) of the segment from `start` to `end`. */
export function interpolateCoordinate(
  start: Coordinate,
  end: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
    ele: start.ele + (end.ele - start.ele) * fraction,
  };
}
