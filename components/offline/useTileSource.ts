import type { MapStyleId } from '@/lib/map/types';
import { useIsOnline } from '@/lib/stores/deviceStore';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { tileStore } from '@/lib/stores/tileStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { getTileProvider } from '@/lib/tiles/tileProviders';
import type { TileSource } from '@/lib/tiles/tileSource';

interface TileSourceState {
  /** The provider's live tiles, or else the offline area's, or else null. */
  source: TileSource | null;
  /** True once both are known to be missing, and false while the first probe runs. */
  isUnavailable: boolean;
}

export function useTileSource(styleId: MapStyleId): TileSourceState {
  const { id } = getTileProvider(styleId);
  const isOnline = useIsOnline();
  const probeResult = useAppStore(tileStore, (state) => state.probeResults[id]);
  const areaSource = useAppStore(offlineAreaStore, (state) => state.areas[id]?.source ?? null);
  const isHydrated = useAppStore(offlineAreaStore, (state) => state.isHydrated);

  const liveSource = isOnline ? probeResult : null;
  return {
    source: liveSource ?? areaSource,
    isUnavailable: liveSource === null && areaSource === null && isHydrated,
  };
}
