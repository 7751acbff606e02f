import { bboxPolygon, booleanIntersects } from '@turf/turf';
import type { FeatureCollection } from 'geojson';
import type { z } from 'zod';
import type { Bounds } from '@/lib/geo/types';
import { InputError } from './InputError';
import { readJsonFile } from './readJsonFile';

/**
 * Reads the GeoJSON at `filePath`, which must match `schema` and have a feature within
 * `parkBounds`. Rejects with an `InputError`.
 */
export async function readFeatureFile<Output extends FeatureCollection>(
  filePath: string,
  schema: z.ZodType<Output>,
  parkBounds: Bounds,
): Promise<Output> {
  const collection = await readJsonFile(filePath, schema);
  const parkRectangle = bboxPolygon(parkBounds);
  if (!collection.features.some((feature) => booleanIntersects(feature, parkRectangle))) {
    throw new InputError(
      filePath,
      `no feature is within the park's bounds [${parkBounds}], expected [lon, lat] positions`,
    );
  }
  return collection;
}
