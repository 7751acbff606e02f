import { readFile } from 'node:fs/promises';
import { fromArrayBuffer } from 'geotiff';
import type { Bounds } from '@/lib/geo/types';
import type { ElevationModel } from './elevationModel';
import { InputError } from './InputError';

const WGS84_EPSG_CODE = 4326;

/** Reads the first band of the WGS84 GeoTIFF at `filePath`. Rejects with an `InputError`. */
export async function readElevationModel(filePath: string): Promise<ElevationModel> {
  try {
    const tiff = await fromArrayBuffer(new Uint8Array(await readFile(filePath)).buffer);
    const image = await tiff.getImage();
    const epsgCode = image.getGeoKeys()?.GeographicTypeGeoKey;
    if (epsgCode !== WGS84_EPSG_CODE) {
      throw new Error(`GeographicTypeGeoKey is ${epsgCode}, expected ${WGS84_EPSG_CODE}`);
    }
    const [elevationsM] = await image.readRasters({ samples: [0] });
    return {
      columnCount: image.getWidth(),
      rowCount: image.getHeight(),
      bounds: image.getBoundingBox() as Bounds,
      elevationsM,
    };
  } catch (error) {
    throw new InputError(filePath, (error as Error).message);
  }
}
