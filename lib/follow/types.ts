import { z } from 'zod';

import { latLonSchema } from '@/lib/geo/latLonSchema';

/** One explanation of the fixes so far: a pass of the route and a direction of travel. */
const hypothesisSchema = z.object({
  /** The distance from the first vertex of the path, whatever the direction. */
  distanceM: z.number(),
  isReversed: z.boolean(),
  /** How badly it fits the fixes, in metres, relative to the best hypothesis. */
  cost: z.number(),
  /** The time of the last fix that it matched. */
  timestampMs: z.number(),
  /** True if it treats the latest fix as an outlier. */
  hasSkippedFix: z.boolean(),
});

export const progressSchema = z.object({
  /** The best is first. Empty until the hiker reaches the route. */
  hypotheses: z.array(hypothesisSchema),
  /** The direction that the hiker chose, which holds until the fixes contradict it. */
  prefersReversed: z.boolean(),
  /** Where the hiker reached the route. */
  joinPosition: latLonSchema.nullable(),
  /** True once the hiker has walked away from `joinPosition`. */
  isUnderway: z.boolean(),
  status: z.enum(['not_joined', 'on_route', 'off_route', 'arrived']),
  /** The consecutive fixes that contradict `status`. */
  streak: z.object({ fixCount: z.number(), startTimeMs: z.number() }).nullable(),
  /** The time of the last fix that was used. */
  timestampMs: z.number().nullable(),
});

export const followSessionSchema = z.object({
  startTimeMs: z.number(),
  name: z.string(),
  trailId: z.string().nullable(),
  /** The output of `encodePath`. */
  encodedPath: z.string().min(1),
  /** Where along the path the walk began. Null until the hiker reaches the route. */
  originDistanceM: z.number().nullable(),
  /** When the hiker reached the route. Null until then. */
  joinTimeMs: z.number().nullable(),
  /** True if the path is itself the way back to the start of an earlier walk. */
  isReturn: z.boolean(),
  keepsScreenOn: z.boolean(),
});

export type Hypothesis = z.infer<typeof hypothesisSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type FollowSession = z.infer<typeof followSessionSchema>;
