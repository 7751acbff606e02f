import { z } from 'zod';
import { LANGUAGES } from '@/lib/i18n/languages';
import type { StoredPark } from '@/lib/park/storedTypes';
import {
  FACILITIES,
  MARKINGS,
  POI_CATEGORIES,
  TRAIL_POINT_TYPES,
  WAY_TYPES,
  WHEELCHAIR_ACCESS_LEVELS,
} from '@/lib/park/types';
import { slugSchema } from '../curation/curationSchemas';

const indexSchema = z.int().nonnegative();
const metresSchema = z.number().nonnegative();
const textSchema = z.record(z.enum(LANGUAGES), z.string().min(1));
const positionShape = { lat: z.number(), lon: z.number() };
const linksSchema = z.array(
  z.strictObject({ label: textSchema, url: z.union([z.url(), textSchema]) }),
);

const graphSchema = z.strictObject({
  fromNodes: z.array(indexSchema),
  toNodes: z.array(indexSchema),
  wayTypeIndexes: z.array(indexSchema.lt(WAY_TYPES.length)),
  wayNames: z.array(z.string().nullable()),
  lengthsM: z.array(z.number().positive()),
  ascentsM: z.array(metresSchema),
  descentsM: z.array(metresSchema),
  coordinateDeltas: z.array(z.array(z.int())),
  restrictedEdgeIndexes: z.array(indexSchema),
});

const trailPointSchema = z.strictObject({
  ...positionShape,
  type: z.enum(TRAIL_POINT_TYPES),
  name: textSchema,
  poiId: slugSchema.nullable(),
  distanceFromStartM: metresSchema,
});

const trailSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  colour: z.string().regex(/^#[0-9A-F]{6}$/),
  marking: z.enum(MARKINGS),
  isLoop: z.boolean(),
  startName: textSchema,
  wheelchairAccess: z.enum(WHEELCHAIR_ACCESS_LEVELS).nullable(),
  links: linksSchema,
  lengthM: metresSchema,
  ascentM: metresSchema,
  descentM: metresSchema,
  sourceVersion: z.string(),
  edgeReferences: z.array(z.int()).min(1),
  points: z.array(trailPointSchema).min(2),
});

const poiSchema = z.strictObject({
  ...positionShape,
  id: slugSchema,
  name: textSchema,
  category: z.enum(POI_CATEGORIES),
  description: textSchema,
  links: linksSchema.min(1),
  hidden: z.boolean(),
  facilities: z.array(z.enum(FACILITIES)),
  reservation: z.enum(['none', 'optional', 'required']),
  accessPoint: z.strictObject({ ...positionShape, ele: z.number() }),
  trailIds: z.array(slugSchema),
  rank: z.number(),
  transitStop: z
    .strictObject({
      stopId: z.string(),
      lines: z.array(z.string()),
      isSeasonal: z.boolean(),
      isGateway: z.boolean(),
    })
    .nullable(),
});

/** The build checks its output against this, so the app loads it without a check. */
export const storedParkSchema: z.ZodType<StoredPark> = z.strictObject({
  graph: graphSchema,
  trails: z.array(trailSchema),
  pois: z.array(poiSchema),
});
