import type { LatLon } from '@/lib/geo/types';

/** Returns the winding of a closed `path` by the shoelace formula. */
export function isClockwise(path: readonly LatLon[]): boolean {
  const doubledArea = path.reduce((sum, start, index) => {
    const end = path[(index + 1) % path.length];
    return sum + (end.lon - start.lon) * (end.lat + start.lat);
  }, 0);
  return doubledArea > 0;
}
