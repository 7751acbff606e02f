import { z } from 'zod';

import { defineStoredValue } from '@/lib/persistence/defineStoredValue';

import { followSessionSchema, progressSchema } from './types';

export const storedFollowSession = defineStoredValue({
  key: 'followSession',
  schema: followSessionSchema.nullable(),
  defaultValue: null,
});

/** Apart from the session and its path, because it is written at every fix. */
export const storedFollowProgress = defineStoredValue({
  key: 'followProgress',
  schema: z.object({ sessionStartTimeMs: z.number(), progress: progressSchema }).nullable(),
  defaultValue: null,
});
