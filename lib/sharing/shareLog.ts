import { z } from 'zod';

import { defineStoredValue } from '@/lib/persistence/defineStoredValue';

const shareLogEntrySchema = z.object({
  id: z.string(),
  lat: z.number(),
  lon: z.number(),
  sharedAt: z.iso.datetime(),
  /** True only if the system confirmed the share, which Android never does. */
  completed: z.boolean(),
});

export type ShareLogEntry = z.infer<typeof shareLogEntrySchema>;

/** The history is a record of where the hiker has been, so it keeps only recent entries. */
export const MAX_SHARE_LOG_LENGTH = 50;

/** Newest first. */
export const storedShareLog = defineStoredValue<ShareLogEntry[]>({
  key: 'shareLog',
  schema: z.array(shareLogEntrySchema),
  defaultValue: [],
});
