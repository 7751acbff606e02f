import { isFarFromPark } from '@/lib/location/isFarFromPark';
import { selectLocationStatus } from '@/lib/location/locationSelectors';
import type { LocationSnapshot } from '@/lib/location/types';

import { defineStore } from './defineStore';
import { locationStore } from './locationStore';
import { mapStore } from './mapStore';

/** Close enough to tell the paths at a junction apart. */
const PRECISE_ZOOM = 15;
/** Shows the whole accuracy circle of an approximate fix, which spans kilometres. */
const APPROXIMATE_ZOOM = 11;

interface LocateState {
  /** True while the map explains why locate-me has no current position to show. */
  isNoticeVisible: boolean;
  /** Centres the camera on the current or next fix, and tracks the fixes after it. */
  locateUser(): void;
  dismissNotice(): void;
}

/** The locate-me button's state. It connects the location to the map's camera. */
export const locateStore = defineStore<LocateState>((set, get, services) => {
  const location = locationStore.getStore(services);
  const map = mapStore.getStore(services);

  function updateCamera({ access, fix }: LocationSnapshot): void {
    const { isAwaitingLocation, isTrackingLocation, trackLocation, stopTrackingLocation } =
      map.getState();
    if (fix === null || isFarFromPark(fix)) {
      if (isTrackingLocation) stopTrackingLocation();
    } else if (isAwaitingLocation) {
      trackLocation(fix, access?.permission === 'approximate' ? APPROXIMATE_ZOOM : PRECISE_ZOOM);
    } else if (isTrackingLocation) {
      trackLocation(fix);
    }
  }

  location.subscribe((state, previousState) => {
    if (state.fix !== previousState.fix) updateCamera(state);
    if (get().isNoticeVisible && selectLocationStatus(state) === 'ready') {
      set({ isNoticeVisible: false });
    }
  });

  return {
    isNoticeVisible: false,
    locateUser() {
      const state = location.getState();
      set({ isNoticeVisible: selectLocationStatus(state) !== 'ready' });
      map.getState().setAwaitingLocation(true);
      updateCamera(state);
    },
    dismissNotice() {
      set({ isNoticeVisible: false });
      map.getState().setAwaitingLocation(false);
    },
  };
});
