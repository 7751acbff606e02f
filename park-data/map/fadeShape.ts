import type { Feature, Position } from 'geojson';

import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';
import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import { MAP_BOUNDS } from '@/lib/map/parkBounds';

// The map is a rounded rectangle inside MAP_BOUNDS that fades out along its outline.

/** Less than the 1.5 km between the park and the nearest edge of the source data. */
export const FADE_WIDTH_M = 1400;
const CORNER_RADIUS_M = 4500;
/** Enough bands that their steps do not show. */
const BAND_COUNT = 36;
const POINTS_PER_CORNER = 14;

const [WEST, SOUTH, EAST, NORTH] = MAP_BOUNDS;
const CENTER_LON = (WEST + EAST) / 2;
const CENTER_LAT = (SOUTH + NORTH) / 2;
const METRES_PER_LON_DEGREE = METRES_PER_LAT_DEGREE * Math.cos(CENTER_LAT * RADIANS_PER_DEGREE);
/** From the centre to the centres of the corner arcs. */
const CORNER_X_M = (EAST - CENTER_LON) * METRES_PER_LON_DEGREE - CORNER_RADIUS_M;
const CORNER_Y_M = (NORTH - CENTER_LAT) * METRES_PER_LAT_DEGREE - CORNER_RADIUS_M;

/** Returns how far inside the outline `position` is; negative outside. */
export function getInsetM([lon, lat]: Position): number {
  const xM = Math.abs(lon - CENTER_LON) * METRES_PER_LON_DEGREE - CORNER_X_M;
  const yM = Math.abs(lat - CENTER_LAT) * METRES_PER_LAT_DEGREE - CORNER_Y_M;
  return CORNER_RADIUS_M - Math.hypot(Math.max(xM, 0), Math.max(yM, 0));
}

/** Returns the opacity of the cover at `insetM`: 1 on the outline, easing to 0. */
export function getFadeOpacity(insetM: number): number {
  const progress = Math.min(Math.max(insetM / FADE_WIDTH_M, 0), 1);
  return 1 - progress * progress * (3 - 2 * progress);
}

function createRing(insetM: number): Position[] {
  const radiusM = CORNER_RADIUS_M - insetM;
  const corners = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ];
  const ring = corners.flatMap(([xSign, ySign], cornerIndex) =>
    Array.from({ length: POINTS_PER_CORNER + 1 }, (_, index) => {
      const angle = ((cornerIndex + index / POINTS_PER_CORNER) * Math.PI) / 2;
      return [
        CENTER_LON + (xSign * CORNER_X_M + radiusM * Math.cos(angle)) / METRES_PER_LON_DEGREE,
        CENTER_LAT + (ySign * CORNER_Y_M + radiusM * Math.sin(angle)) / METRES_PER_LAT_DEGREE,
      ];
    }),
  );
  return [...ring, ring[0]];
}

/** Beyond anything that the camera can show. */
const COVER_WIDTH_M = 150_000;

/** Builds the concentric bands that cover the map's edge, and the opaque cover around them. */
export function buildFadeBands(): Feature[] {
  const bandWidthM = FADE_WIDTH_M / BAND_COUNT;
  const insetsM = [
    -COVER_WIDTH_M,
    ...Array.from({ length: BAND_COUNT + 1 }, (_, index) => index * bandWidthM),
  ];
  return insetsM.slice(1).map((innerInsetM, index) => ({
    type: 'Feature',
    properties: { opacity: Number(getFadeOpacity((insetsM[index] + innerInsetM) / 2).toFixed(3)) },
    geometry: {
      type: 'Polygon',
      coordinates: [createRing(insetsM[index]), createRing(innerInsetM).reverse()],
    },
  }));
}
