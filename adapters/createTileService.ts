import type { TileService } from '@/lib/services/TileService';
import { TILE_USER_AGENT } from '@/lib/tiles/tileProviders';

async function fetchUncached(url: string, signal: AbortSignal): Promise<Response> {
  // A response from the HTTP cache would report an unreachable provider as working.
  const headers = { 'Cache-Control': 'no-cache', 'User-Agent': TILE_USER_AGENT };
  const response = await fetch(url, { headers, signal });
  if (!response.ok) {
    throw new Error(`Tile provider request failed: url=${url}, status=${response.status}`);
  }
  return response;
}

export function createTileService(): TileService {
  return {
    async fetchJson(url, signal) {
      return (await fetchUncached(url, signal)).json();
    },
    async probeTile(url, signal) {
      await (await fetchUncached(url, signal)).arrayBuffer();
    },
  };
}
