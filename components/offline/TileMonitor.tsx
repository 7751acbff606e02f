import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '@/lib/stores/deviceStore';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { tileStore } from '@/lib/stores/tileStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { getTileProvider } from '@/lib/tiles/tileProviders';

import { useMapStyleId } from './useMapStyleId';

/** Loads the offline areas, and probes the selected provider while online in the foreground. */
export function TileMonitor(): null {
  const provider = getTileProvider(useMapStyleId());
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const startProbing = useAppStore(tileStore, (state) => state.startProbing);
  const hydrateAreas = useAppStore(offlineAreaStore, (state) => state.hydrateStore);

  useEffect(() => {
    void hydrateAreas();
  }, [hydrateAreas]);

  useEffect(() => {
    if (isOnline && isForeground) return startProbing(provider);
  }, [isOnline, isForeground, provider, startProbing]);

  return null;
}
