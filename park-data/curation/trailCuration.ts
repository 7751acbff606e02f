import { join } from 'node:path';
import { z } from 'zod';
import { MARKINGS, WHEELCHAIR_ACCESS_LEVELS } from '@/lib/park/types';
import { InputError } from '../sources/InputError';
import { readJsonFile } from '../sources/readJsonFile';
import { latLonSchema, localizedTextSchema, slugSchema } from './curationSchemas';

/** Marked trails come first, here and therefore in every list of trail ids. */
const FILE_NAMES = ['marked.json', 'unmarked-west.json', 'unmarked-east.json'];

const curatedTrailSchema = z
  .strictObject({
    id: slugSchema,
    /** Defaults to "start – end". */
    name: localizedTextSchema.optional(),
    marking: z.enum(MARKINGS).default('none'),
    start: localizedTextSchema,
    /** Absent for a loop, which returns to its first via. */
    end: localizedTextSchema.optional(),
    via: z.array(latLonSchema).min(2),
    wheelchairAccess: z.enum(WHEELCHAIR_ACCESS_LEVELS).nullable().default(null),
    links: z.array(z.strictObject({ label: localizedTextSchema, url: z.url() })).default([]),
    /** The `subject` in facts.json whose published lengths the build compares with the trail's. */
    factsSubject: z.string().optional(),
    /** Explains a difference of more than 10% from every published length. */
    lengthNote: z.string().optional(),
  })
  .refine(({ name, end }) => name ?? end, 'A trail without `end` is a loop and needs a `name`');

export type CuratedTrail = z.output<typeof curatedTrailSchema> & { filePath: string };

export async function readTrailCuration(): Promise<CuratedTrail[]> {
  const trails: CuratedTrail[] = [];
  for (const fileName of FILE_NAMES) {
    const filePath = join(__dirname, 'trails', fileName);
    for (const trail of await readJsonFile(filePath, z.array(curatedTrailSchema))) {
      if (trails.some(({ id }) => id === trail.id)) {
        throw new InputError(filePath, `duplicate trail id "${trail.id}"`);
      }
      trails.push({ ...trail, filePath });
    }
  }
  return trails;
}
