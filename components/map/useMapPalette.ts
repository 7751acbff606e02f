import { useTileBackground } from '@/components/offline/useTileBackground';
import { getMapPalette } from '@/lib/map/getMapPalette';
import type { MapPalette } from '@/lib/map/mapPalettes';
import { useTheme } from '@/lib/theme/useTheme';

/** Returns the palette of the current theme and map style. */
export function useMapPalette(): MapPalette {
  return getMapPalette(useTheme().mode, useTileBackground()?.styleId ?? null);
}
