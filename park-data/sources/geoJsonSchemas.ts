import type { FeatureCollection, Geometry } from 'geojson';
import { z } from 'zod';

const positionSchema = z.array(z.number().min(-180).max(180)).min(2);
const lineSchema = z.array(positionSchema).min(2);
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine(
    (ring) => String(ring[0]) === String(ring.at(-1)),
    'A ring must end at its first position',
  );
const ringsSchema = z.array(ringSchema).min(1);

export const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });

export const multiPointSchema = z.object({
  type: z.literal('MultiPoint'),
  coordinates: z.array(positionSchema).min(1),
});

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: lineSchema,
});

export const polygonSchema = z.object({ type: z.literal('Polygon'), coordinates: ringsSchema });

export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(ringsSchema).min(1),
});

/** Returns the schema of a non-empty FeatureCollection with the given geometry and properties. */
export function createCollectionSchema<FeatureGeometry extends Geometry, Properties>(
  geometry: z.ZodType<FeatureGeometry>,
  properties: z.ZodType<Properties>,
): z.ZodType<FeatureCollection<FeatureGeometry, Properties>> {
  return z.object({
    type: z.literal('FeatureCollection'),
    features: z.array(z.object({ type: z.literal('Feature'), geometry, properties })).min(1),
  });
}
