import { useEffect } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { destinationStore } from '@/lib/stores/destinationStore';
import { followStore } from '@/lib/stores/followStore';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/**
 * During a hike, frames the camera's target again whenever the top bar grows. That happens when a
 * warning appears, and when the hike's sheet is minimised into its banner.
 */
export function useHikeReframing(): void {
  const store = mapStore.getStore(useServices());
  const hasDestination = useAppStore(destinationStore, ({ destination }) => destination !== null);
  const hasWalk = useAppStore(followStore, ({ current }) => current !== null);
  const isHiking = hasDestination || hasWalk;

  useEffect(() => {
    if (!isHiking) return;
    return store.subscribe((state, previousState) => {
      if (state.topBarHeight > previousState.topBarHeight) state.repeatCameraRequest();
    });
  }, [isHiking, store]);
}
