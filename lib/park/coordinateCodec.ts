import type { Coordinate } from '@/lib/geo/types';

/** Six decimals, the precision of the source ways. */
export const UNITS_PER_DEGREE = 1_000_000;
/** A power of two, so that sums of elevations are exact and every screen rounds the same total. */
export const ELEVATION_UNITS_PER_METRE = 16;

const VALUES_PER_COORDINATE = 3;

/** Returns integer lat, lon and ele triples: the first absolute, the others relative to the last. */
export function encodeCoordinates(path: readonly Coordinate[]): number[] {
  const deltas: number[] = [];
  let previousLat = 0;
  let previousLon = 0;
  let previousEle = 0;
  for (const coordinate of path) {
    const lat = Math.round(coordinate.lat * UNITS_PER_DEGREE);
    const lon = Math.round(coordinate.lon * UNITS_PER_DEGREE);
    const ele = Math.round(coordinate.ele * ELEVATION_UNITS_PER_METRE);
    deltas.push(lat - previousLat, lon - previousLon, ele - previousEle);
    previousLat = lat;
    previousLon = lon;
    previousEle = ele;
  }
  return deltas;
}

/**
 * Returns the path that `encodeCoordinates` wrote to `deltas` at the coordinate indexes from
 * `startIndex` up to, but not including, `endIndex`.
 */
export function decodeCoordinates(
  deltas: readonly number[],
  startIndex = 0,
  endIndex = deltas.length / VALUES_PER_COORDINATE,
): Coordinate[] {
  const path: Coordinate[] = [];
  const endOffset = endIndex * VALUES_PER_COORDINATE;
  let offset = startIndex * VALUES_PER_COORDINATE;
  let lat = 0;
  let lon = 0;
  let ele = 0;
  while (offset < endOffset) {
    lat += deltas[offset++];
    lon += deltas[offset++];
    ele += deltas[offset++];
    path.push({
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      ele: ele / ELEVATION_UNITS_PER_METRE,
    });
  }
  return path;
}
