import {
  OfflineManager,
  type OfflinePackStatus,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import { Paths } from 'expo-file-system';

import type { OfflinePacks, PackProgress } from '@/lib/services/OfflinePacks';
import { TILE_USER_AGENT } from '@/lib/tiles/tileProviders';

function toPackProgress(status: OfflinePackStatus): PackProgress {
  // Android's `percentage` is NaN while `requiredResourceCount` is 0.
  const fraction = status.completedResourceCount / Math.max(1, status.requiredResourceCount);
  return {
    fraction: Math.min(1, fraction),
    bytes: status.completedResourceSize,
    tileCount: status.completedTileCount,
    isComplete: status.state === 'complete',
  };
}

/** An error event concerns one request, which MapLibre retries, or skips after a 404. */
function ignoreRequestError(): void {}

export function createOfflinePacks(): OfflinePacks {
  return {
    async getFreeBytes() {
      return Paths.availableDiskSpace;
    },

    async createPack({ name, styleUrl, bounds, minZoom, maxZoom }, onProgress) {
      TransformRequestManager.addHeader({
        id: 'user-agent',
        name: 'User-Agent',
        value: TILE_USER_AGENT,
      });
      await OfflineManager.createPack(
        { mapStyle: styleUrl, bounds, minZoom, maxZoom, metadata: { name } },
        (_pack, status) => onProgress(toPackProgress(status)),
        ignoreRequestError,
      );
    },

    async listPacks() {
      const packs = await OfflineManager.getPacks();
      return Promise.all(
        packs.map(async (pack) => ({
          name: String(pack.metadata.name),
          tileCount: (await pack.status()).completedTileCount,
        })),
      );
    },

    async deletePack(name) {
      const packs = await OfflineManager.getPacks();
      for (const pack of packs.filter(({ metadata }) => metadata.name === name)) {
        OfflineManager.removeListener(pack.id);
        await OfflineManager.deletePack(pack.id);
      }
      // A deleted pack's resources stay in the ambient cache. They would occupy space, and the next
      // download would reuse the cached style and TileJSON, with outdated tile URLs.
      await OfflineManager.clearAmbientCache();
    },
  };
}
