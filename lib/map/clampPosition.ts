import type { Bounds, LatLon } from '@/lib/geo/types';

export function clampPosition({ lat, lon }: LatLon, [west, south, east, north]: Bounds): LatLon {
  return { lat: Math.min(Math.max(lat, south), north), lon: Math.min(Math.max(lon, west), east) };
}
