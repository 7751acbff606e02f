import { z } from 'zod';

import { latLonSchema } from '@/lib/geo/latLonSchema';

const partSchema = z.object({
  /** The output of `encodePath`. */
  encodedPath: z.string().min(1),
  isOffTrail: z.boolean(),
  distanceM: z.number(),
});

const trackContentSchema = z.object({
  name: z.string(),
  /** The unbroken stretches of the track, each as parts that share their end points. */
  segments: z.array(z.array(partSchema).min(1)),
  waypoints: z.array(latLonSchema.extend({ name: z.string().nullable() })),
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  /** True if an off-trail part has no elevations, so that its hills are not in `ascentM`. */
  isAscentIncomplete: z.boolean(),
  /** How many of the file's tracks and waypoints lie outside the park's map. */
  omittedItemCount: z.number(),
});

export const importedTrackSchema = trackContentSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
});

export type TrackPart = z.infer<typeof partSchema>;
export type TrackContent = z.infer<typeof trackContentSchema>;
export type ImportedTrack = z.infer<typeof importedTrackSchema>;
