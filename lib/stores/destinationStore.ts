import { storedDestination } from '@/lib/hike/storedDestination';
import type { Destination } from '@/lib/hike/types';

import { defineStore } from './defineStore';

interface DestinationState {
  destination: Destination | null;
  /** True while the path to the destination is highlighted on the map. */
  areDirectionsVisible: boolean;
  hydrate(): Promise<void>;
  setDestination(destination: Destination): void;
  showDirections(): void;
  clearDestination(): void;
}

export const destinationStore = defineStore<DestinationState>((set, _get, services) => {
  function updateDestination(destination: Destination | null): void {
    set({ destination, areDirectionsVisible: false });
    void storedDestination.write(services, destination);
  }

  return {
    destination: null,
    areDirectionsVisible: false,
    async hydrate() {
      const destination = await storedDestination.read(services);
      // A hiker who reopens the app on the way needs the path, not only the figures.
      set({ destination, areDirectionsVisible: destination !== null });
    },
    setDestination: ({ name, lat, lon, poiId }) => updateDestination({ name, lat, lon, poiId }),
    showDirections: () => set({ areDirectionsVisible: true }),
    clearDestination: () => updateDestination(null),
  };
});
