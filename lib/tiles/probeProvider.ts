import { PARK_CENTER } from '@/lib/map/parkBounds';
import type { TileService } from '@/lib/services/TileService';

import { getTileCoordinate } from './getTileCoordinate';
import { runTileRequests } from './runTileRequests';
import type { TileProvider } from './tileProviders';
import { parseTileSource, type TileSource } from './tileSource';

/** At this zoom a tile holds little besides forest, so the probe is small. */
const PROBE_ZOOM = 14;

function getProbeUrl({ tileUrls, maxZoom }: TileSource): string {
  const zoom = Math.min(PROBE_ZOOM, maxZoom);
  const { x, y } = getTileCoordinate(PARK_CENTER, zoom);
  return tileUrls[0].replace('{z}', `${zoom}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
}

/**
 * Resolves to the provider's tile source once a tile of the park has arrived, or to null. The
 * native map reports no tile errors, so this request is the only evidence that tiles work.
 */
export function probeProvider(
  tiles: TileService,
  { tileJsonUrl }: TileProvider,
): Promise<TileSource | null> {
  return runTileRequests(async (signal) => {
    const source = parseTileSource(await tiles.fetchJson(tileJsonUrl, signal), tileJsonUrl);
    await tiles.probeTile(getProbeUrl(source), signal);
    return source;
  }).catch(() => null);
}
