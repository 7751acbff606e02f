import { z } from 'zod';

export const latLonSchema = z.object({ lat: z.number(), lon: z.number() });
