import type { PackProgress } from '@/lib/services/OfflinePacks';
import type { Services } from '@/lib/services/Services';
import { TILE_PROVIDERS } from '@/lib/tiles/tileProviders';

import { downloadPack } from './downloadPack';
import { fetchPackSource } from './fetchPackSource';
import { type OfflineArea, toFailedArea } from './offlineArea';

/** Resolves to `area` as ready or failed, or to null when `signal` cancels. Never rejects. */
export async function downloadArea(
  { tiles, offlinePacks }: Pick<Services, 'tiles' | 'offlinePacks'>,
  area: OfflineArea,
  signal: AbortSignal,
  onProgress: (progress: PackProgress) => void,
): Promise<OfflineArea | null> {
  const provider = TILE_PROVIDERS[area.id];
  try {
    const source = await fetchPackSource(tiles, provider, signal);
    await offlinePacks.deletePack(provider.id);
    const outcome = await downloadPack(offlinePacks, provider, signal, onProgress);
    switch (outcome.status) {
      case 'complete': {
        const downloadedAt = new Date().toISOString();
        return { ...area, status: 'ready', bytes: outcome.bytes, source, downloadedAt };
      }
      case 'failed':
        return toFailedArea(area, outcome.failure);
      case 'cancelled':
        return null;
    }
  } catch {
    return signal.aborted ? null : toFailedArea(area, 'unreachable');
  }
}
