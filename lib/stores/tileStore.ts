import { getProbeDelayMs } from '@/lib/tiles/getProbeDelayMs';
import { probeProvider } from '@/lib/tiles/probeProvider';
import type { TileProvider, TileProviderId } from '@/lib/tiles/tileProviders';
import type { TileSource } from '@/lib/tiles/tileSource';

import { defineStore } from './defineStore';

interface TileState {
  /** The latest probe of each provider: its source, null after a failure, absent before the first. */
  probeResults: Partial<Record<TileProviderId, TileSource | null>>;
  isBannerCollapsed: boolean;
  /** Probes `provider` now and then periodically, until the returned function is called. */
  startProbing(provider: TileProvider): () => void;
  setBannerCollapsed(isBannerCollapsed: boolean): void;
}

export const tileStore = defineStore<TileState>((set, get, services) => ({
  probeResults: {},
  isBannerCollapsed: false,

  startProbing(provider) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function runProbe(previousFailureCount: number): Promise<void> {
      const source = await probeProvider(services.tiles, provider);
      if (isStopped) return;
      const { probeResults } = get();
      // An equal source keeps its identity, because a new one makes the map reload its tiles.
      if (JSON.stringify(source) !== JSON.stringify(probeResults[provider.id])) {
        set({ probeResults: { ...probeResults, [provider.id]: source } });
      }
      const failureCount = source ? 0 : previousFailureCount + 1;
      timer = setTimeout(() => void runProbe(failureCount), getProbeDelayMs(failureCount));
    }

    void runProbe(0);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  },

  setBannerCollapsed: (isBannerCollapsed) => set({ isBannerCollapsed }),
}));
