import { hasPass } from '@/lib/entitlement/entitlement';
import type { MapStyleId } from '@/lib/map/types';
import { downloadArea } from '@/lib/offline/downloadArea';
import { getDownloadBlocker } from '@/lib/offline/getDownloadBlocker';
import { hasStoredTiles } from '@/lib/offline/hasStoredTiles';
import {
  createDownloadingArea,
  type OfflineArea,
  storedOfflineAreas,
  toFailedArea,
} from '@/lib/offline/offlineArea';
import type { PackProgress } from '@/lib/services/OfflinePacks';
import type { TileProviderId } from '@/lib/tiles/tileProviders';

import { defineStore } from './defineStore';
import { deviceStore } from './deviceStore';
import { entitlementStore } from './entitlementStore';

interface OfflineAreaState {
  areas: Partial<Record<TileProviderId, OfflineArea>>;
  isHydrated: boolean;
  freeBytes: number | null;
  /** The progress of the one download that may run at a time. */
  progress: PackProgress | null;
  /** Loads the areas and reconciles them with the native packs. */
  hydrateStore(): Promise<void>;
  refreshFreeBytes(): Promise<void>;
  /** Does nothing while another download runs or a requirement is not met. */
  startDownload(style: MapStyleId): Promise<void>;
  cancelDownload(): void;
  /** Resolves to false, and keeps the area, when the native pack could not be deleted. */
  deleteArea(id: TileProviderId): Promise<boolean>;
}

export const offlineAreaStore = defineStore<OfflineAreaState>((set, get, services) => {
  const { offlinePacks } = services;
  let hydration: Promise<void> | undefined;
  let download: AbortController | null = null;

  function putArea(area: OfflineArea): void {
    set({ areas: { ...get().areas, [area.id]: area } });
    void storedOfflineAreas.writeRecord(services, area.id, area);
  }

  function removeArea(id: TileProviderId): void {
    set({ areas: { ...get().areas, [id]: undefined } });
    void storedOfflineAreas.removeRecord(services, id);
  }

  /** A partial pack that survives a failed deletion is deleted again before the next download. */
  function deletePack(id: TileProviderId): Promise<boolean> {
    return offlinePacks.deletePack(id).then(
      () => true,
      () => false,
    );
  }

  async function reconcileAreas(): Promise<void> {
    const readyAreas = Object.values(get().areas).filter((area) => area?.status === 'ready');
    if (readyAreas.length === 0) return;
    // A failed listing is no evidence that a pack is gone.
    const packs = await offlinePacks.listPacks().catch(() => null);
    if (!packs) return;
    for (const area of readyAreas) {
      if (!hasStoredTiles(area, packs)) putArea(toFailedArea(area, 'missing'));
    }
  }

  async function loadAreas(): Promise<void> {
    const areas = await storedOfflineAreas.readRecords(services);
    set({ areas: Object.fromEntries(areas.map((area) => [area.id, area])), isHydrated: true });

    for (const area of areas.filter(({ status }) => status === 'downloading')) {
      putArea(toFailedArea(area, 'interrupted'));
      await deletePack(area.id);
    }
    await reconcileAreas();
  }

  function isDownloadAllowed(): boolean {
    const blocker = getDownloadBlocker({
      hasPass: hasPass(entitlementStore.getStore(services).getState().entitlement),
      isOnline: deviceStore.getStore(services).getState().isOnline,
      freeBytes: get().freeBytes,
    });
    return blocker === null && download === null;
  }

  return {
    areas: {},
    isHydrated: false,
    freeBytes: null,
    progress: null,
    hydrateStore: () => (hydration ??= loadAreas()),

    async refreshFreeBytes() {
      set({ freeBytes: await offlinePacks.getFreeBytes() });
    },

    async startDownload(style) {
      await get().hydrateStore();
      await get().refreshFreeBytes();
      if (!isDownloadAllowed()) return;

      download = new AbortController();
      const area = createDownloadingArea(style);
      set({ progress: null });
      putArea(area);
      const result = await downloadArea(services, area, download.signal, (progress) =>
        set({ progress }),
      );
      if (result?.status !== 'ready') await deletePack(area.id);
      download = null;
      if (result) putArea(result);
      else removeArea(area.id);
    },

    cancelDownload: () => download?.abort(),

    async deleteArea(id) {
      await get().hydrateStore();
      const isDeleted = await deletePack(id);
      if (isDeleted) removeArea(id);
      // A deletion can fail after the pack is gone, which must not leave the area ready.
      else await reconcileAreas();
      return isDeleted;
    },
  };
});
