import type { Position } from 'geojson';

import type { LatLon } from '@/lib/geo/types';
import { toLonLat } from '@/lib/map/geoJson';

/** A run of path that the same trails share. */
export interface Stretch {
  trailIds: string[];
  line: Position[];
}

interface TrailLine {
  id: string;
  geometry: readonly LatLon[];
}

function getSegments({ geometry }: TrailLine): { key: string; start: Position; end: Position }[] {
  const line = geometry.map(toLonLat);
  return line.slice(1).map((end, index) => ({
    key: [String(line[index]), String(end)].sort().join(' '),
    start: line[index],
    end,
  }));
}

/**
 * Splits `trails` into stretches that hold each segment once. A stretch runs in the direction of
 * its first trail, so side-by-side lanes keep their sides from one stretch to the next.
 */
export function findStretches(trails: readonly TrailLine[]): Stretch[] {
  const trailIdsByKey = new Map<string, Set<string>>();
  for (const trail of trails) {
    for (const { key } of getSegments(trail)) {
      trailIdsByKey.set(key, (trailIdsByKey.get(key) ?? new Set<string>()).add(trail.id));
    }
  }

  const stretches: Stretch[] = [];
  for (const trail of trails) {
    let stretch: Stretch | null = null;
    for (const { key, start, end } of getSegments(trail)) {
      const trailIds = [...(trailIdsByKey.get(key) ?? [])];
      trailIdsByKey.delete(key);
      if (trailIds.length === 0) {
        stretch = null;
      } else if (stretch && String(stretch.trailIds) === String(trailIds)) {
        stretch.line.push(end);
      } else {
        stretch = { trailIds, line: [start, end] };
        stretches.push(stretch);
      }
    }
  }
  return stretches;
}
