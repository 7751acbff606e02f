import { startTransition, useEffect, useState } from 'react';

import type { MapViewport } from '@/lib/services/MapView';
import { useServices } from '@/lib/services/ServicesContext';
import { viewportStore } from '@/lib/stores/viewportStore';

/**
 * Returns the part of the viewport that `selector`, a stable function, selects. With `useAppStore`,
 * each frame of a camera move would be an urgent update, which restarts every deferred render.
 */
export function useViewport<Selection>(selector: (viewport: MapViewport) => Selection): Selection {
  const store = viewportStore.getStore(useServices());
  const [selection, setSelection] = useState(() => selector(store.getState()));

  useEffect(() => {
    function updateSelection(viewport: MapViewport): void {
      startTransition(() => setSelection(selector(viewport)));
    }
    updateSelection(store.getState());
    return store.subscribe(updateSelection);
  }, [store, selector]);

  return selection;
}
