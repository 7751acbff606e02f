import { join } from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../sources/readJsonFile';
import { latLonSchema } from './curationSchemas';

export const NETWORK_CURATION_PATH = join(__dirname, 'network.json');

const networkCurationSchema = z.strictObject({
  /** Identifies the OSM extract; every trail carries it. */
  sourceVersion: z.string().min(1),
  /** The paths with one of `names`, and the unnamed paths wholly inside `bounds`. */
  bikeRuns: z.strictObject({
    names: z.array(z.string()),
    bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  }),
  /** No source has the zones' geometry, so each takes its `extent` from the area at `position`. */
  restrictionZones: z.array(
    z.strictObject({
      name: z.string().min(1),
      extent: z.enum(['parcel', 'islands', 'wetland']),
      position: latLonSchema,
    }),
  ),
});

export type NetworkCuration = z.output<typeof networkCurationSchema>;
export type BikeRuns = NetworkCuration['bikeRuns'];
export type CuratedZone = NetworkCuration['restrictionZones'][number];

export function readNetworkCuration(): Promise<NetworkCuration> {
  return readJsonFile(NETWORK_CURATION_PATH, networkCurationSchema);
}
