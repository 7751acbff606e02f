import { z } from 'zod';

import type { Waypoint } from './types';

const latLonSchema = z.object({ lat: z.number(), lon: z.number() });

/** The stored form of a waypoint. */
export const waypointSchema: z.ZodType<Waypoint> = latLonSchema.extend({
  name: z.string().nullable(),
  shapingPoints: z.array(latLonSchema).optional(),
});
