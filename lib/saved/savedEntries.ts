import type { ImportedTrack } from '@/lib/gpx/importedTrack';
import { findPoi } from '@/lib/park/findPoi';
import { findTrail } from '@/lib/park/findTrail';
import type { ParkData, Poi, Trail } from '@/lib/park/types';
import type { SheetRoute } from '@/lib/stores/sheetStore';

import { getSavedTrailName } from './getSavedTrailName';
import type { SavedMeasurement, SavedPlace, SavedTrail } from './savedRecords';

export const SAVED_KINDS = ['trail', 'place', 'measurement', 'track'] as const;
export type SavedKind = (typeof SAVED_KINDS)[number];

export interface SavedReference {
  kind: SavedKind;
  id: string;
  name: string;
}

/** A saved record as the list shows it. `trail` and `poi` are absent if the park data lacks them. */
export type SavedEntry = SavedReference & { createdAt: string } & (
    | { kind: 'trail'; record: SavedTrail; trail?: Trail }
    | { kind: 'place'; record: SavedPlace; poi?: Poi }
    | { kind: 'measurement'; record: SavedMeasurement }
    | { kind: 'track'; record: ImportedTrack }
  );

interface SavedRecords {
  trails: readonly SavedTrail[];
  places: readonly SavedPlace[];
  measurements: readonly SavedMeasurement[];
  tracks: readonly ImportedTrack[];
}

/** Returns the records of every kind, newest first. */
export function getSavedEntries(park: ParkData, records: SavedRecords): SavedEntry[] {
  const entries: SavedEntry[] = [
    ...records.trails.map((record) => toTrailEntry(park, record)),
    ...records.places.map((record) => ({
      ...toEntry('place', record),
      poi: record.poiId ? findPoi(park, record.poiId) : undefined,
    })),
    ...records.measurements.map((record) => toEntry('measurement', record)),
    ...records.tracks.map((record) => toEntry('track', record)),
  ];
  return entries.sort(compareNewestFirst);
}

/** Returns null for a saved trail that the park data no longer has. */
export function getEntrySheet(entry: SavedEntry): SheetRoute | null {
  switch (entry.kind) {
    case 'trail':
      return entry.trail ? { type: 'trail', trailId: entry.id } : null;
    case 'place':
      return entry.poi
        ? { type: 'poi', poiId: entry.poi.id }
        : { type: 'savedPlace', savedPlaceId: entry.id };
    case 'measurement':
      return { type: 'savedMeasurement', savedMeasurementId: entry.id };
    case 'track':
      return { type: 'importedTrack', importedTrackId: entry.id };
  }
}

function toEntry<
  Kind extends SavedKind,
  Value extends SavedPlace | SavedMeasurement | ImportedTrack,
>(kind: Kind, record: Value): SavedReference & { kind: Kind; createdAt: string; record: Value } {
  return { kind, id: record.id, name: record.name, createdAt: record.createdAt, record };
}

function toTrailEntry(park: ParkData, record: SavedTrail): SavedEntry {
  const trail = findTrail(park, record.trailId);
  const name = getSavedTrailName(park, record);
  return { kind: 'trail', id: record.trailId, name, createdAt: record.savedAt, record, trail };
}

/** ISO timestamps in UTC sort as text. The id keeps ties in one order across edits. */
function compareNewestFirst(first: SavedEntry, second: SavedEntry): number {
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
