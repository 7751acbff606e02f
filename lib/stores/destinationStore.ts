import { MAX_DESTINATION_AGE_MS, storedDestination } from '@/lib/hike/storedDestination';
import type { Destination } from '@/lib/hike/types';

import { defineStore } from './defineStore';

interface DestinationState {
  destination: Destination | null;
  /** True while the path to the destination is highlighted on the map. */
  areDirectionsVisible: boolean;
  hydrateStore(): Promise<void>;
  setDestination(destination: Destination): void;
  showDirections(): void;
  clearDestination(): void;
}

export const destinationStore = defineStore<DestinationState>((set, _get, services) => {
  function updateDestination(destination: Destination | null): void {
    set({ destination, areDirectionsVisible: false });
    const setAt = new Date().toISOString();
    void storedDestination.writeValue(services, destination && { ...destination, setAt });
  }

  return {
    destination: null,
    areDirectionsVisible: false,
    async hydrateStore() {
      const record = await storedDestination.readValue(services);
      if (record === null) return;
      const { setAt, ...destination } = record;
      if (Date.now() - Date.parse(setAt) > MAX_DESTINATION_AGE_MS) return updateDestination(null);
      // A hiker who reopens the app on the way needs the path, not only the figures.
      set({ destination, areDirectionsVisible: true });
    },
    setDestination: ({ name, lat, lon, poiId }) => updateDestination({ name, lat, lon, poiId }),
    showDirections: () => set({ areDirectionsVisible: true }),
    clearDestination: () => updateDestination(null),
  };
});
