import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import type { Bounds, LatLon } from '@/lib/geo/types';

/** Web Mercator coordinates from 0 to 1, east and south from the world's north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface WorldRect extends WorldPoint, Size {}

/** The width of MapLibre's world at zoom 0, in points. */
export const WORLD_SIZE = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;

export function projectPosition({ lat, lon }: LatLon): WorldPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export function projectBounds([west, south, east, north]: Bounds): WorldRect {
  const { x, y } = projectPosition({ lat: north, lon: west });
  const southEast = projectPosition({ lat: south, lon: east });
  return { x, y, width: southEast.x - x, height: southEast.y - y };
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the zoom at which `rect` just fits into `size`. It is infinite for a single point. */
export function getFittingZoom(rect: WorldRect, size: Size): number {
  return Math.log2(Math.min(size.width / rect.width, size.height / rect.height) / WORLD_SIZE);
}
