import type { StoredPack } from '@/lib/services/OfflinePacks';

import { type OfflineArea, toFailedArea } from './offlineArea';

/**
 * Fails a ready area whose tiles are gone, as after a restore from a backup. The pack's own
 * completion state is not used: after a restart it counts resources that answered 404 as missing.
 */
export function reconcileArea(area: OfflineArea, packs: StoredPack[]): OfflineArea {
  const hasTiles = packs.some(({ name, tileCount }) => name === area.id && tileCount > 0);
  return area.status === 'ready' && !hasTiles ? toFailedArea(area, 'missing') : area;
}
