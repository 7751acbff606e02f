import { z } from 'zod';
import { FACILITIES } from '@/lib/park/types';
import { latLonSchema, localizedTextSchema, slugSchema } from '../curation/curationSchemas';

/** Identifies the source feature that gives a POI its position. */
const poiSourceSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('restSite'), osmId: z.string() }),
  z.strictObject({ type: z.literal('natureSite'), name: z.string() }),
  z.strictObject({ type: z.literal('facility'), label: z.string() }),
  z.strictObject({
    type: z.literal('transitStop'),
    stopId: z.string(),
    isGateway: z.boolean().default(false),
  }),
  // OSM points carry no id and lake names repeat, so `near` selects among the candidates.
  z.strictObject({ type: z.literal('point'), tag: z.string(), near: latLonSchema }),
  z.strictObject({ type: z.literal('lake'), name: z.string(), near: latLonSchema }),
]);

const curatedLinkSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('park') }),
  z.strictObject({ type: z.enum(['site', 'booking', 'lake', 'trail', 'area']), url: z.url() }),
]);

export const curatedPoiSchema = z.strictObject({
  id: slugSchema,
  name: localizedTextSchema,
  source: poiSourceSchema,
  /** Selects the access point where the nearest edge is a dead end that causes a detour. */
  accessNear: latLonSchema.optional(),
  hidden: z.boolean().default(false),
  reservation: z.enum(['none', 'optional', 'required']).default('none'),
  facilities: z.array(z.enum(FACILITIES)).default([]),
  description: localizedTextSchema,
  links: z.array(curatedLinkSchema).default([]),
});

export type CuratedPoi = z.output<typeof curatedPoiSchema>;
export type PoiSource = CuratedPoi['source'];
export type CuratedLink = CuratedPoi['links'][number];
