import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { MapViewport } from '@/lib/services/MapView';
import { useServices } from '@/lib/services/ServicesContext';
import { viewportStore } from '@/lib/stores/viewportStore';

/**
 * Returns the number that `selector`, a stable function, selects from the viewport, for an animated
 * style. A render on each frame of a camera move, even in a transition, restarts deferred renders.
 */
export function useViewportValue(selector: (viewport: MapViewport) => number): SharedValue<number> {
  const store = viewportStore.getStore(useServices());
  const value = useSharedValue(selector(store.getState()));

  useEffect(() => {
    const updateValue = (viewport: MapViewport): void => value.set(selector(viewport));
    updateValue(store.getState());
    return store.subscribe(updateValue);
  }, [store, selector, value]);

  return value;
}
