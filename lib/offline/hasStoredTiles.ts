import type { StoredPack } from '@/lib/services/OfflinePacks';

import type { OfflineArea } from './offlineArea';

/**
 * False when the area's tiles are gone, as after a restore from a backup. The pack's own
 * completion state is not used: after a restart it counts resources that answered 404 as missing.
 */
export function hasStoredTiles(area: OfflineArea, packs: StoredPack[]): boolean {
  return packs.some(({ name, tileCount }) => name === area.id && tileCount > 0);
}
