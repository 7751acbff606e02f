import { z } from 'zod';
import {
  createCollectionSchema,
  lineStringSchema,
  multiPointSchema,
  multiPolygonSchema,
  pointSchema,
  polygonSchema,
} from './geoJsonSchemas';

const tagSchema = z.string().optional();

export const waysSchema = createCollectionSchema(
  lineStringSchema,
  z.object({
    highway: z.string(),
    name: tagSchema,
    service: tagSchema,
    bridge: tagSchema,
    tunnel: tagSchema,
  }),
);

export const areasSchema = createCollectionSchema(
  polygonSchema,
  z.object({ natural: tagSchema, landuse: tagSchema, building: tagSchema, name: tagSchema }),
);

export const waterwaysSchema = createCollectionSchema(
  lineStringSchema,
  z.object({ waterway: z.string(), name: tagSchema }),
);

export const pointsSchema = createCollectionSchema(
  pointSchema,
  z.object({
    amenity: tagSchema,
    leisure: tagSchema,
    natural: tagSchema,
    place: tagSchema,
    sport: tagSchema,
    tourism: tagSchema,
    name: tagSchema,
    ele: z.number().optional(),
  }),
);

/** A rest site keeps all of its OSM tags. */
export const restSitesSchema = createCollectionSchema(
  pointSchema,
  z.object({ '@id': z.string() }).catchall(tagSchema),
);

export const boundarySchema = createCollectionSchema(multiPolygonSchema, z.object({}));

export const transitStopsSchema = createCollectionSchema(
  pointSchema,
  z.object({
    stopId: tagSchema,
    code: tagSchema,
    name: tagSchema,
    lines: z.array(z.string()),
    nameMatchDistanceM: z.number().optional(),
  }),
);

export const natureSitesSchema = createCollectionSchema(
  z.union([pointSchema, multiPointSchema]),
  z.object({
    kind: z.string(),
    name: tagSchema,
    landscapeValue: tagSchema,
    accessibility: tagSchema,
    protectionValue: tagSchema,
    protectedSince: tagSchema,
  }),
);

export const facilitiesSchema = createCollectionSchema(
  pointSchema,
  z.object({ site: z.string(), label: z.string(), url: z.string() }),
);

export const factsSchema = z.object({
  sources: z.record(
    z.string(),
    z.object({ location: z.string(), kind: z.string(), date: z.string().nullable() }),
  ),
  facts: z.array(
    z.object({
      subject: z.string(),
      category: z.string(),
      values: z.looseObject({
        length_km: z.number().optional(),
        length_options_km: z.array(z.number()).optional(),
      }),
      source: z.string(),
      note: tagSchema,
    }),
  ),
});
