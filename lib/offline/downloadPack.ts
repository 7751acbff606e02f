import type { OfflinePacks, PackProgress } from '@/lib/services/OfflinePacks';
import type { TileProvider } from '@/lib/tiles/tileProviders';

import type { OfflineAreaFailure } from './offlineArea';
import { PACK_BOUNDS, PACK_MIN_ZOOM } from './packRegion';

/** MapLibre reports progress in batches of tiles, which take a while on a weak signal. */
export const STALL_TIMEOUT_MS = 90_000;

const STALL_CHECK_INTERVAL_MS = 5_000;

export type PackOutcome =
  | { status: 'complete'; bytes: number }
  | { status: 'failed'; failure: OfflineAreaFailure }
  | { status: 'cancelled' };

/** Downloads the park from `provider`. The caller deletes the pack unless it is complete. */
export async function downloadPack(
  offlinePacks: OfflinePacks,
  provider: TileProvider,
  signal: AbortSignal,
  onProgress: (progress: PackProgress) => void,
): Promise<PackOutcome> {
  if (signal.aborted) return { status: 'cancelled' };

  let settleOutcome: (outcome: PackOutcome) => void;
  const outcome = new Promise<PackOutcome>((resolve) => (settleOutcome = resolve));
  signal.addEventListener('abort', () => settleOutcome({ status: 'cancelled' }));

  let receivedBytes = 0;
  let idleMs = 0;

  function handleProgress(progress: PackProgress): void {
    if (progress.bytes > receivedBytes) idleMs = 0;
    receivedBytes = progress.bytes;
    if (progress.bytes > provider.packMaxBytes) {
      settleOutcome({ status: 'failed', failure: 'too_large' });
    } else if (!progress.isComplete) {
      onProgress(progress);
    } else if (progress.tileCount === 0) {
      // MapLibre skips a resource that answers 404, so a missing style "completes" with no tiles.
      settleOutcome({ status: 'failed', failure: 'unreachable' });
    } else {
      settleOutcome({ status: 'complete', bytes: progress.bytes });
    }
  }

  // Awaited first, so that a cancellation always finds the pack to delete.
  await offlinePacks.createPack(
    {
      name: provider.id,
      styleUrl: provider.packStyleUrl,
      bounds: PACK_BOUNDS,
      minZoom: PACK_MIN_ZOOM,
      maxZoom: provider.packMaxZoom,
    },
    handleProgress,
  );

  // Counts intervals and not clock time, so that time spent suspended is not a stall.
  const stallTimer = setInterval(() => {
    idleMs += STALL_CHECK_INTERVAL_MS;
    if (idleMs >= STALL_TIMEOUT_MS) settleOutcome({ status: 'failed', failure: 'stalled' });
  }, STALL_CHECK_INTERVAL_MS);
  return outcome.finally(() => clearInterval(stallTimer));
}
