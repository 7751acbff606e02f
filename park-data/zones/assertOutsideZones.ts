import type { LatLon } from '@/lib/geo/types';
import { formatLatLon } from '../geometry/formatLatLon';
import { InputError } from '../sources/InputError';
import type { ZoneLookup } from './createZoneLookup';

interface CuratedRecord {
  id: string;
  /** The curation file or directory that defines the record. */
  filePath: string;
  positions: readonly LatLon[];
}

/** Throws an `InputError` if a position of `record` is in a restriction zone. */
export function assertOutsideZones(record: CuratedRecord, findZoneName: ZoneLookup): void {
  const position = record.positions.find((candidate) => findZoneName(candidate) !== undefined);
  if (position === undefined) return;
  throw new InputError(
    record.filePath,
    `"${record.id}" enters restriction zone "${findZoneName(position)}" at ${formatLatLon(position)}`,
  );
}
