import type { LatLon } from '@/lib/geo/types';
import { projectPosition } from '@/lib/map/mercator';

/** The column and row of the Web Mercator tile that contains a position. */
export function getTileCoordinate(position: LatLon, zoom: number): { x: number; y: number } {
  const tilesPerAxis = 2 ** zoom;
  const { x, y } = projectPosition(position);
  return { x: Math.floor(x * tilesPerAxis), y: Math.floor(y * tilesPerAxis) };
}
