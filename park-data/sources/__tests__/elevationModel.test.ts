import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeArrayBuffer } from 'geotiff';
import type { Bounds } from '@/lib/geo/types';
import { setUpTemporaryDirectory } from '../../__tests__/fixtures';
import { type ElevationModel, sampleElevationM } from '../elevationModel';
import { readElevationModel } from '../readElevationModel';

const getDirectory = setUpTemporaryDirectory();
const BOUNDS: Bounds = [24, 60, 26, 62];

/** Writes and reads a raster of 2 × 2 one-degree cells that covers `BOUNDS`. */
function readRaster(metadata: object = {}, requiredBounds = BOUNDS): Promise<ElevationModel> {
  const filePath = join(getDirectory(), 'elevation.tif');
  const tiff = writeArrayBuffer([10, 20, 30, 40], {
    width: 2,
    height: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [1, 1, 0],
    ModelTiepoint: [0, 0, 0, 24, 62, 0],
    ...metadata,
  });
  writeFileSync(filePath, new Uint8Array(tiff));
  return readElevationModel(filePath, requiredBounds);
}

test.each([
  ['the north-west cell centre', { lat: 61.5, lon: 24.5 }, 10],
  ['the south-east cell centre', { lat: 60.5, lon: 25.5 }, 40],
  ['a position between cell centres', { lat: 61, lon: 25.25 }, 27.5],
  ['a position beyond the last cell centre', { lat: 61.9, lon: 25.9 }, 20],
])('samples %s', async (_name, position, expectedM) => {
  expect(sampleElevationM(await readRaster(), position)).toBe(expectedM);
});

test('rejects a raster in another coordinate system', async () => {
  await expect(readRaster({ GeographicTypeGeoKey: 4258 })).rejects.toThrow(
    'elevation.tif: GeographicTypeGeoKey is 4258, expected 4326',
  );
});

test('rejects a raster that does not cover the park', async () => {
  await expect(readRaster({}, [23, 60, 26, 62])).rejects.toThrow(
    "do not contain the park's bounds",
  );
});

test('rejects a raster with an empty cell', async () => {
  await expect(readRaster({ GDAL_NODATA: '30' })).rejects.toThrow('index 2 has no elevation');
});

test('gives the cause for a raster that does not decompress', async () => {
  const DEFLATE_COMPRESSION = 8;

  await expect(readRaster({ Compression: DEFLATE_COMPRESSION })).rejects.toThrow(
    /elevation\.tif: .*header/,
  );
});
