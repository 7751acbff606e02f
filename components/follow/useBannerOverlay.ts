import { useEffect } from 'react';

import type { MapOverlay } from '@/lib/map/types';
import { destinationStore } from '@/lib/stores/destinationStore';
import { mapStore } from '@/lib/stores/mapStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Draws `overlay` while neither an open sheet nor a destination draws its own. */
export function useBannerOverlay(overlay: MapOverlay): void {
  const hasOpenSheet = useAppStore(sheetStore, ({ stack }) => stack.length > 0);
  const hasDestination = useAppStore(destinationStore, ({ destination }) => destination !== null);
  const setOverlay = useAppStore(mapStore, (store) => store.setOverlay);

  useEffect(() => {
    if (hasOpenSheet || hasDestination) return undefined;
    setOverlay(overlay);
    return () => setOverlay({});
  }, [hasOpenSheet, hasDestination, overlay, setOverlay]);
}
