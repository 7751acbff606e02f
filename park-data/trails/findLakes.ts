import { fromLonLat } from '@/lib/map/geoJson';

import { createPositionIndex, type PositionIndex } from '../geometry/createPositionIndex';
import { densifyPath } from '../geometry/densifyPath';
import type { Sources } from '../sources/readSources';

/** Makes the distance to the nearest shore vertex accurate to 10 m. */
const SHORE_STEP_M = 20;

export interface Lake {
  name: string;
  shoreIndex: PositionIndex;
}

/** Returns the named water areas of `areas`. */
export function findLakes(areas: Sources['areas']): Lake[] {
  return areas.features.flatMap(({ properties: { natural, name }, geometry }) => {
    if (natural !== 'water' || name === undefined) return [];
    const shore = geometry.coordinates.flatMap((ring) =>
      densifyPath(ring.map(fromLonLat), SHORE_STEP_M),
    );
    return { name, shoreIndex: createPositionIndex(shore) };
  });
}
