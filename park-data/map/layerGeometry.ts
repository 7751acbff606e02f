import { lineString, simplify } from '@turf/turf';
import type { Feature, GeoJsonProperties, MultiLineString, MultiPolygon, Position } from 'geojson';

import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';

import { getInsetM } from './fadeShape';

/** At the park's latitude a degree of longitude is half a degree of latitude. */
const LON_SCALE = 0.5;

export function simplifyLine(line: Position[], toleranceM: number): Position[] {
  const scaledLine = lineString(line.map(([lon, lat]) => [lon * LON_SCALE, lat]));
  const { coordinates } = simplify(scaledLine, {
    tolerance: toleranceM / METRES_PER_LAT_DEGREE,
    highQuality: true,
  }).geometry;
  return coordinates.map(([x, lat]) => [x / LON_SCALE, lat]);
}

/** Simplifies the rings of `polygon`, keeping any ring that would collapse as it is. */
export function simplifyPolygon(polygon: Position[][], toleranceM: number): Position[][] {
  return polygon.map((ring) => {
    const simplifiedRing = simplifyLine(ring, toleranceM);
    return simplifiedRing.length >= 4 ? simplifiedRing : ring;
  });
}

/** Returns true if any of `positions` is more than `minInsetM` inside the map's outline. */
export function isOnMap(positions: Position[], minInsetM = 0): boolean {
  return positions.some((position) => getInsetM(position) > minInsetM);
}

// One multi-geometry for each set of properties is far smaller than a feature for each part.

export function mergeLines(
  coordinates: Position[][],
  properties: GeoJsonProperties = {},
): Feature<MultiLineString> {
  return { type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates } };
}

export function mergePolygons(
  coordinates: Position[][][],
  properties: GeoJsonProperties = {},
): Feature<MultiPolygon> {
  return { type: 'Feature', properties, geometry: { type: 'MultiPolygon', coordinates } };
}
