import { z } from 'zod';

import { defineStoredValue } from '@/lib/persistence/defineStoredValue';

import type { Destination } from './types';

export const storedDestination = defineStoredValue<Destination | null>({
  key: 'destination',
  schema: z
    .object({ name: z.string(), lat: z.number(), lon: z.number(), poiId: z.string().nullable() })
    .nullable(),
  defaultValue: null,
});
