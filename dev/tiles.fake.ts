import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TileService } from '@/lib/services/TileService';
import { TILE_PROVIDERS } from '@/lib/tiles/tileProviders';

/** Yields an empty tile at every coordinate, without a network request. */
export const EMPTY_TILE_URL = 'data:,#{z}/{x}/{y}';

export interface FakeTilesState {
  /** `tiles_fail` serves the JSON documents but no tile. `unresponsive` never settles a call. */
  availability: 'available' | 'unreachable' | 'tiles_fail' | 'unresponsive';
  /** The `{z}/{x}/{y}` template in every TileJSON. */
  tileUrl: string;
  requestedUrls: string[];
}

export interface FakeTiles extends TileService {
  controls: StoreApi<FakeTilesState>;
}

/** Starts unreachable, so that the app draws its built-in map. It makes no request itself. */
export function createFakeTiles(): FakeTiles {
  const controls = createStore<FakeTilesState>(() => ({
    availability: 'unreachable',
    tileUrl: EMPTY_TILE_URL,
    requestedUrls: [],
  }));

  async function simulateRequest(url: string): Promise<void> {
    const { availability, requestedUrls } = controls.getState();
    controls.setState({ requestedUrls: [...requestedUrls, url] });
    if (availability === 'unresponsive') await new Promise(() => {});
    if (availability === 'unreachable') throw new Error(`Fake provider is unreachable: url=${url}`);
  }

  return {
    controls,

    async fetchJson(url) {
      await simulateRequest(url);
      const provider = Object.values(TILE_PROVIDERS).find((entry) => entry.packStyleUrl === url);
      return provider
        ? { sources: { tiles: { type: provider.sourceType, url: provider.tileJsonUrl } } }
        : { tiles: [controls.getState().tileUrl], maxzoom: 14 };
    },

    async probeTile(url) {
      await simulateRequest(url);
      if (controls.getState().availability === 'tiles_fail') {
        throw new Error(`Fake provider refused a tile: url=${url}`);
      }
    },
  };
}
