import { useMemo } from 'react';

import type { TileBackground } from '@/lib/map/types';

import { useMapStyleId } from './useMapStyleId';
import { useTileSource } from './useTileSource';

/** The tiles to draw for the selected style, or null for the built-in map alone. */
export function useTileBackground(): TileBackground | null {
  const styleId = useMapStyleId();
  const { source } = useTileSource(styleId);
  return useMemo(() => source && { styleId, ...source }, [styleId, source]);
}
