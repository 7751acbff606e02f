import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OfflinePacks, PackRequest, StoredPack } from '@/lib/services/OfflinePacks';

const STEP_COUNT = 10;
const STEP_INTERVAL_MS = 400;
const STALL_STEP = 4;
const TILES_PER_STEP = 30;
const BYTES_PER_STEP = 1_200_000;
const OVERSIZED_BYTES_PER_STEP = 40_000_000;

export const FAKE_DOWNLOAD_DURATION_MS = STEP_COUNT * STEP_INTERVAL_MS;

export interface FakeOfflinePacksState {
  freeBytes: number;
  /**
   * `stall` stops at 40%; `refuse` rejects `createPack`; `empty` completes without a tile, as
   * MapLibre does when the style is not found; `oversize` exceeds every provider's size limit.
   */
  fault: 'none' | 'stall' | 'refuse' | 'empty' | 'oversize';
  packs: StoredPack[];
  requests: PackRequest[];
}

export interface FakeOfflinePacks extends OfflinePacks {
  controls: StoreApi<FakeOfflinePacksState>;
}

export function createFakeOfflinePacks(): FakeOfflinePacks {
  const controls = createStore<FakeOfflinePacksState>(() => ({
    freeBytes: 8_000_000_000,
    fault: 'none',
    packs: [],
    requests: [],
  }));
  const { getState, setState } = controls;
  const timers = new Map<string, ReturnType<typeof setInterval>>();

  function getOtherPacks(name: string): StoredPack[] {
    return getState().packs.filter((pack) => pack.name !== name);
  }

  return {
    controls,
    getFreeBytes: async () => getState().freeBytes,
    listPacks: async () => getState().packs,

    async createPack(request, onProgress) {
      const { name } = request;
      const { fault, requests } = getState();
      setState({ requests: [...requests, request] });
      if (fault === 'refuse') throw new Error('Fake offline packs: fault=refuse');

      let step = 0;
      const timer = setInterval(() => {
        step += 1;
        const tileCount = fault === 'empty' ? 0 : step * TILES_PER_STEP;
        const bytes = step * (fault === 'oversize' ? OVERSIZED_BYTES_PER_STEP : BYTES_PER_STEP);
        if (step === (fault === 'stall' ? STALL_STEP : STEP_COUNT)) clearInterval(timer);
        setState({ packs: [...getOtherPacks(name), { name, tileCount }] });
        onProgress({
          fraction: step / STEP_COUNT,
          bytes,
          tileCount,
          isComplete: step === STEP_COUNT,
        });
      }, STEP_INTERVAL_MS);
      timers.set(name, timer);
    },

    async deletePack(name) {
      clearInterval(timers.get(name));
      setState({ packs: getOtherPacks(name) });
    },
  };
}
