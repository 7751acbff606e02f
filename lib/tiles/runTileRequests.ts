import { withTimeout } from '@/lib/async/withTimeout';

/** A provider slower than this leaves the map half drawn, so the built-in map serves better. */
export const TILE_REQUEST_TIMEOUT_MS = 8_000;

/** Runs `sendRequests` with a timeout, and aborts whatever is still open afterwards. */
export async function runTileRequests<Result>(
  sendRequests: (signal: AbortSignal) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  cancelSignal?.addEventListener('abort', () => controller.abort());
  try {
    return await withTimeout(sendRequests(controller.signal), TILE_REQUEST_TIMEOUT_MS);
  } finally {
    controller.abort();
  }
}
