import { z } from 'zod';

import { latLonSchema } from '@/lib/geo/latLonSchema';
import { defineStoredCollection } from '@/lib/persistence/defineStoredCollection';
import { waypointSchema } from '@/lib/routing/waypointSchema';

const nameSchema = z.string().min(1);

const savedPlaceSchema = latLonSchema.extend({
  id: z.string(),
  name: nameSchema,
  ele: z.number(),
  trailId: z.string().nullable(),
  /** Set for a saved POI, whose `ele` is that of its access point. */
  poiId: z.string().optional(),
  createdAt: z.iso.datetime(),
});

const savedMeasurementSchema = z.object({
  id: z.string(),
  name: nameSchema,
  start: latLonSchema,
  end: latLonSchema,
  /** Every waypoint in order, `start` and `end` included. Read it with `getSavedWaypoints`. */
  waypoints: z.array(waypointSchema).min(2).optional(),
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  minutes: z.number(),
  createdAt: z.iso.datetime(),
});

const savedTrailSchema = z.object({
  trailId: z.string(),
  /** Set by a rename. Without it the trail's own name shows. */
  name: nameSchema.optional(),
  savedAt: z.iso.datetime(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SavedMeasurement = z.infer<typeof savedMeasurementSchema>;
export type SavedTrail = z.infer<typeof savedTrailSchema>;

export type SavedPlaceDraft = Omit<SavedPlace, 'id' | 'createdAt'>;
export type SavedMeasurementDraft = Required<
  Omit<SavedMeasurement, 'id' | 'createdAt' | 'start' | 'end'>
>;

export const storedPlaces = defineStoredCollection({
  key: 'savedPlaces',
  schema: savedPlaceSchema,
});

export const storedMeasurements = defineStoredCollection({
  key: 'savedMeasurements',
  schema: savedMeasurementSchema,
});

export const storedTrails = defineStoredCollection({
  key: 'savedTrails',
  schema: savedTrailSchema,
});
