import sharp from 'sharp';

import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import type { LatLon } from '@/lib/geo/types';
import { projectBounds, unprojectPoint } from '@/lib/map/mercator';
import { MAP_BOUNDS } from '@/lib/map/parkBounds';

import { sampleElevationM, type ElevationModel } from '../sources/elevationModel';
import { getInsetM } from './fadeShape';

/** About 13 m a pixel, a little finer than the elevation model. */
const WIDTH = 1536;
const SLOPE_RADIUS_M = 12;
const SHADOW = { color: [38, 48, 30], maxAlpha: 0.36 };
const HIGHLIGHT = { color: [255, 255, 244], maxAlpha: 0.5 };
/** The gradient at which the shading reaches three quarters of its strength. */
const FULL_SHADE_GRADIENT = 0.3;
/** Steep ground is darker whichever way it faces, so that slopes across the light show too. */
const STEEPNESS_WEIGHT = 0.25;
/** Levels on each side of flat. All of them fit a PNG palette. */
const LEVEL_COUNT = 40;

/** Returns -1 for a slope in full shadow, 0 for flat ground and 1 for one that faces north-west. */
export function getIllumination(model: ElevationModel, { lat, lon }: LatLon): number {
  const [west, south, east, north] = getBoundsAround({ lat, lon }, SLOPE_RADIUS_M);
  const eastRiseM =
    sampleElevationM(model, { lat, lon: east }) - sampleElevationM(model, { lat, lon: west });
  const southRiseM =
    sampleElevationM(model, { lat: south, lon }) - sampleElevationM(model, { lat: north, lon });
  const riseM =
    (eastRiseM + southRiseM) / Math.SQRT2 - STEEPNESS_WEIGHT * Math.hypot(eastRiseM, southRiseM);
  return Math.tanh(riseM / (2 * SLOPE_RADIUS_M) / FULL_SHADE_GRADIENT);
}

/** Renders translucent shadows and highlights over `MAP_BOUNDS`, in Web Mercator, as a PNG. */
export function buildHillshade(model: ElevationModel): Promise<Buffer> {
  const rect = projectBounds(MAP_BOUNDS);
  const pixelSize = rect.width / WIDTH;
  const height = Math.round(rect.height / pixelSize);
  const pixels = new Uint8Array(WIDTH * height * 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < WIDTH; column++) {
      const position = unprojectPoint({
        x: rect.x + (column + 0.5) * pixelSize,
        y: rect.y + (row + 0.5) * pixelSize,
      });
      if (getInsetM([position.lon, position.lat]) < 0) continue;
      const level = Math.round(getIllumination(model, position) * LEVEL_COUNT) / LEVEL_COUNT;
      const { color, maxAlpha } = level < 0 ? SHADOW : HIGHLIGHT;
      pixels.set(
        [...color, Math.round(Math.abs(level) * maxAlpha * 255)],
        (row * WIDTH + column) * 4,
      );
    }
  }
  return sharp(pixels, { raw: { width: WIDTH, height, channels: 4 } })
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toBuffer();
}
