import type { ThemeMode } from '@/lib/theme/colors';

import { MAP_PALETTES, SATELLITE_PALETTE, STREET_PALETTES, type MapPalette } from './mapPalettes';
import type { MapStyleId } from './types';

/** `styleId` is null for the built-in map. */
export function getMapPalette(mode: ThemeMode, styleId: MapStyleId | null): MapPalette {
  if (styleId === 'satellite') return SATELLITE_PALETTE;
  return styleId === 'street' ? STREET_PALETTES[mode] : MAP_PALETTES[mode];
}
