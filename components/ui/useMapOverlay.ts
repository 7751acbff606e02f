import { useEffect } from 'react';

import type { MapOverlay } from '@/lib/map/types';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Draws the memoised `overlay` while the caller is mounted. Without one it leaves the map alone. */
export function useMapOverlay(overlay: MapOverlay | undefined): void {
  const setOverlay = useAppStore(mapStore, (state) => state.setOverlay);
  useEffect(() => {
    if (!overlay) return;
    setOverlay(overlay);
    return () => setOverlay({});
  }, [overlay, setOverlay]);
}
