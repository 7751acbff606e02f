import type { SavedMeasurement, SavedPlace } from '@/lib/saved/savedRecords';

const FIRST_SAVE_MS = Date.parse('2027-05-01T09:00:00.000Z');

/** Each `index` gives a distinct record, newer than those before it. */
export function createSavedPlace(index: number, changes: Partial<SavedPlace> = {}): SavedPlace {
  return {
    id: `place-${index}`,
    name: `Place ${index}`,
    lat: 60.3075 + index / 100_000,
    lon: 24.49917,
    ele: 75,
    trailId: null,
    createdAt: new Date(FIRST_SAVE_MS + index * 1000).toISOString(),
    ...changes,
  };
}

export function createSavedMeasurement(index: number): SavedMeasurement {
  const { lat, lon, createdAt } = createSavedPlace(index);
  const start = { lat, lon };
  const end = { lat: 60.31, lon: 24.52 };
  return {
    id: `measurement-${index}`,
    name: `Measurement ${index}`,
    start,
    end,
    waypoints: [start, end].map((position) => ({ ...position, name: null })),
    distanceM: 3100,
    ascentM: 83,
    descentM: 65,
    minutes: 50,
    createdAt,
  };
}
