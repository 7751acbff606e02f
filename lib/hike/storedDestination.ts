import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { defineStoredValue } from '@/lib/persistence/defineStoredValue';

import type { Destination } from './types';

/** No walk to one destination takes longer, so an older record belongs to an earlier visit. */
export const MAX_DESTINATION_AGE_MS = millisecondsInDay;

export const storedDestination = defineStoredValue<(Destination & { setAt: string }) | null>({
  key: 'destination',
  schema: z
    .object({
      name: z.string(),
      lat: z.number(),
      lon: z.number(),
      poiId: z.string().nullable(),
      setAt: z.iso.datetime(),
    })
    .nullable(),
  defaultValue: null,
});
