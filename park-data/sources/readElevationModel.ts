import { readFile } from 'node:fs/promises';
import { fromArrayBuffer } from 'geotiff';
import type { Bounds } from '@/lib/geo/types';
import type { ElevationModel } from './elevationModel';
import { InputError } from './InputError';

const WGS84_EPSG_CODE = 4326;

function containsBounds([west, south, east, north]: Bounds, inner: Bounds): boolean {
  return west <= inner[0] && south <= inner[1] && east >= inner[2] && north >= inner[3];
}

/**
 * Reads the first band of the WGS84 GeoTIFF at `filePath`, which must cover `requiredBounds` and
 * have a value in every cell. Rejects with an `InputError`.
 */
export async function readElevationModel(
  filePath: string,
  requiredBounds: Bounds,
): Promise<ElevationModel> {
  try {
    const tiff = await fromArrayBuffer(new Uint8Array(await readFile(filePath)).buffer);
    const image = await tiff.getImage();
    const epsgCode = image.getGeoKeys()?.GeographicTypeGeoKey;
    if (epsgCode !== WGS84_EPSG_CODE) {
      throw new Error(`GeographicTypeGeoKey is ${epsgCode}, expected ${WGS84_EPSG_CODE}`);
    }
    const bounds = image.getBoundingBox() as Bounds;
    if (!containsBounds(bounds, requiredBounds)) {
      throw new Error(`bounds [${bounds}] do not contain the park's bounds [${requiredBounds}]`);
    }
    const [elevationsM] = await image.readRasters({ samples: [0] });
    const noDataValue = image.getGDALNoData();
    const emptyIndex = elevationsM.findIndex(
      (value) => value === noDataValue || Number.isNaN(value),
    );
    if (emptyIndex !== -1) throw new Error(`the cell at index ${emptyIndex} has no elevation`);
    return {
      columnCount: image.getWidth(),
      rowCount: image.getHeight(),
      bounds,
      elevationsM,
    };
  } catch (error) {
    // The decompressor of geotiff throws strings.
    throw new InputError(filePath, typeof error === 'string' ? error : (error as Error).message);
  }
}
