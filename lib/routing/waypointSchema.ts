import { z } from 'zod';

import { latLonSchema } from '@/lib/geo/latLonSchema';

import type { Waypoint } from './types';

/** The stored form of a waypoint. */
export const waypointSchema: z.ZodType<Waypoint> = latLonSchema.extend({
  name: z.string().nullable(),
  shapingPoints: z.array(latLonSchema).optional(),
});
