import type { LatLon } from '@/lib/geo/types';

/** The column and row of the Web Mercator tile that contains a position. */
export function getTileCoordinate({ lat, lon }: LatLon, zoom: number): { x: number; y: number } {
  const tilesPerAxis = 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return {
    x: Math.floor(((lon + 180) / 360) * tilesPerAxis),
    y: Math.floor(((1 - mercatorY) / 2) * tilesPerAxis),
  };
}
