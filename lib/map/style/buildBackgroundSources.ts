import type { MapFiles } from '@/lib/services/MapAssets';

import type { MapPalette } from '../mapPalettes';
import type { MapSource } from '../styleTypes';
import type { TileBackground } from '../types';
import { buildGroundSources } from './buildGroundSources';
import { buildLabelSource } from './buildLabelSource';
import { buildReliefSources } from './buildReliefSources';
import { buildTileSources } from './buildTileSources';

/** Builds everything but the trails, places and overlays. Without `tiles` it is the built-in map. */
export function buildBackgroundSources(
  files: MapFiles,
  palette: MapPalette,
  tiles: TileBackground | null,
): MapSource[] {
  return [
    ...buildGroundSources(files, palette),
    ...(tiles?.styleId === 'street' ? [] : buildReliefSources(files, palette)),
    ...(tiles ? buildTileSources(tiles, palette) : []),
    buildLabelSource(files, palette),
  ];
}
