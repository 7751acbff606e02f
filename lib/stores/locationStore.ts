import { shouldReplaceFix } from '@/lib/location/fixAccuracy';
import { getFixAgeMs, isFixStale, STALE_AFTER_MS } from '@/lib/location/fixAge';
import type { LocationFix, LocationSnapshot, LocationUpdateMode } from '@/lib/location/types';
import { watchLocation } from '@/lib/location/watchLocation';

import { defineStore } from './defineStore';

interface LocationState extends LocationSnapshot {
  /** How many visible components need a position. The GPS is off at 0. */
  consumerCount: number;
  /** Counts a consumer until the returned function is called. */
  addConsumer(): () => void;
  refreshAccess(): Promise<void>;
  /** Shows the system dialog if the permission can be requested, and updates `access`. */
  requestPermission(): Promise<void>;
  /** Keeps `fix` up to date until the returned function is called. */
  startUpdates(mode: LocationUpdateMode): () => void;
  clearFix(): void;
}

export const locationStore = defineStore<LocationState>((set, get, { location }) => {
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function setFix(fix: LocationFix): void {
    const nowMs = Date.now();
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => set({ isStale: true }), STALE_AFTER_MS - getFixAgeMs(fix, nowMs));
    set({ fix, isStale: isFixStale(fix, nowMs), hasTimedOut: false });
  }

  return {
    access: null,
    fix: null,
    isStale: false,
    hasTimedOut: false,
    consumerCount: 0,

    addConsumer() {
      set(({ consumerCount }) => ({ consumerCount: consumerCount + 1 }));
      return () => set(({ consumerCount }) => ({ consumerCount: consumerCount - 1 }));
    },

    async refreshAccess() {
      const access = await location.getAccess();
      const previousAccess = get().access;
      if (access.permission !== previousAccess?.permission) {
        // A fix from another permission has another precision, or may no longer be used.
        set({ access, fix: null, isStale: false });
      } else if (access.isServiceEnabled !== previousAccess.isServiceEnabled) {
        set({ access });
      }
    },

    async requestPermission() {
      await get().refreshAccess();
      if (get().access?.permission !== 'requestable') return;
      await location.requestPermission();
      await get().refreshAccess();
    },

    startUpdates(mode) {
      // The previous fix has aged while the GPS was off.
      const { fix } = get();
      if (fix) setFix(fix);
      const stopWatch = watchLocation(location, mode, {
        onUpdate(nextFix) {
          if (shouldReplaceFix(get().fix, nextFix)) setFix(nextFix);
        },
        onTimeout: () => set({ hasTimedOut: true }),
      });
      return () => {
        stopWatch();
        clearTimeout(staleTimer);
        set({ hasTimedOut: false });
      };
    },

    clearFix: () => set({ fix: null, isStale: false }),
  };
});
