import { z } from 'zod';

import type { TileService } from '@/lib/services/TileService';
import { runTileRequests } from '@/lib/tiles/runTileRequests';
import type { TileProvider } from '@/lib/tiles/tileProviders';
import { parseTileSource, type TileSource } from '@/lib/tiles/tileSource';

const styleSchema = z.object({
  sources: z.record(z.string(), z.looseObject({ type: z.string(), url: z.string().optional() })),
});

/**
 * Resolves the tile URLs under which MapLibre will store the provider's pack. They come from the
 * pack's style, which may name other tiles than `tileJsonUrl` does.
 */
export function fetchPackSource(
  tiles: TileService,
  { packStyleUrl, packMaxZoom, sourceType }: TileProvider,
  cancelSignal: AbortSignal,
): Promise<TileSource> {
  return runTileRequests(async (signal) => {
    const { sources } = styleSchema.parse(await tiles.fetchJson(packStyleUrl, signal));
    const source = Object.values(sources).find(({ type }) => type === sourceType);
    if (!source) throw new Error(`No source has type=${sourceType} in style url=${packStyleUrl}`);

    const { tileUrls, maxZoom } = source.url
      ? parseTileSource(await tiles.fetchJson(source.url, signal), source.url)
      : parseTileSource(source, packStyleUrl);
    // MapLibre downloads from the first template only, and must enlarge the pack's last zoom level.
    return { tileUrls: [tileUrls[0]], maxZoom: Math.min(maxZoom, packMaxZoom) };
  }, cancelSignal);
}
