import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import { loadParkData } from '@/lib/park/loadParkData';
import { createRecordEditor, type RecordEditor } from '@/lib/saved/createRecordEditor';
import { isSameMeasurement, isSamePlace } from '@/lib/saved/recordEquality';
import { getSavedTrailName } from '@/lib/saved/getSavedTrailName';
import {
  type SavedMeasurement,
  type SavedPlace,
  type SavedTrail,
  storedMeasurements,
  storedPlaces,
  storedTrails,
} from '@/lib/saved/savedRecords';

import { defineStore } from './defineStore';

/** The record arrays have no defined order. */
interface SavedState {
  places: SavedPlace[];
  measurements: SavedMeasurement[];
  trails: SavedTrail[];
  isHydrated: boolean;
  placeEditor: RecordEditor<SavedPlace>;
  measurementEditor: RecordEditor<SavedMeasurement>;
  trailEditor: RecordEditor<SavedTrail>;
  hydrateStore(): Promise<void>;
}

export const savedStore = defineStore<SavedState>((set, get, services) => ({
  places: [],
  measurements: [],
  trails: [],
  isHydrated: false,

  placeEditor: createRecordEditor<SavedPlace>({
    services,
    collection: storedPlaces,
    getId: (place) => place.id,
    getName: (place) => place.name,
    isDuplicate: isSamePlace,
    getRecords: () => get().places,
    setRecords: (places) => set({ places }),
  }),

  measurementEditor: createRecordEditor<SavedMeasurement>({
    services,
    collection: storedMeasurements,
    getId: (measurement) => measurement.id,
    getName: (measurement) => measurement.name,
    isDuplicate: isSameMeasurement,
    getRecords: () => get().measurements,
    setRecords: (measurements) => set({ measurements }),
  }),

  trailEditor: createRecordEditor<SavedTrail>({
    services,
    collection: storedTrails,
    getId: (trail) => trail.trailId,
    getName: (trail) => getSavedTrailName(loadParkData(i18n.language as Language), trail),
    getRecords: () => get().trails,
    setRecords: (trails) => set({ trails }),
  }),

  async hydrateStore() {
    const { placeEditor, measurementEditor, trailEditor } = get();
    await Promise.all([
      placeEditor.hydrateRecords(),
      measurementEditor.hydrateRecords(),
      trailEditor.hydrateRecords(),
    ]);
    set({ isHydrated: true });
  },
}));
