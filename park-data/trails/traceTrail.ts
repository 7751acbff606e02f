import type { WayType } from '@/lib/park/types';
import type { CuratedTrail } from '../curation/trailCuration';
import { formatLatLon } from '../geometry/formatLatLon';
import type { PathFinder } from '../network/createPathFinder';
import type { Segment, SegmentPath } from '../network/types';
import { InputError } from '../sources/InputError';

/** A via farther than this from every way means that the way was moved or removed. */
const MAX_VIA_DISTANCE_M = 30;

/** Between two vias a trail keeps off roads unless the footpath is twice as long. */
const COST_FACTOR_BY_WAY_TYPE: Record<WayType, number> = { path: 1, track: 1.1, road: 2 };

export interface TracedTrail {
  curation: CuratedTrail;
  path: SegmentPath;
}

function getCost({ lengthM, wayType }: Segment): number {
  return lengthM * COST_FACTOR_BY_WAY_TYPE[wayType];
}

/** Routes through the vias of `curation` in order, and back to the first one for a loop. */
export function traceTrail(curation: CuratedTrail, pathFinder: PathFinder): TracedTrail {
  function throwInputError(reason: string): never {
    throw new InputError(curation.filePath, `trail "${curation.id}": ${reason}`);
  }

  const vias = curation.via.map(
    (via) =>
      pathFinder.findNearestVertex(via, MAX_VIA_DISTANCE_M) ??
      throwInputError(`via ${formatLatLon(via)} is over ${MAX_VIA_DISTANCE_M} m from every way`),
  );
  if (curation.end === undefined) vias.push(vias[0]);

  const legs = vias
    .slice(1)
    .map(
      (via, index) =>
        pathFinder.findPath(vias[index], via, getCost) ??
        throwInputError(`no way joins via ${formatLatLon(vias[index])} to ${formatLatLon(via)}`),
    );
  return {
    curation,
    path: {
      vertices: [vias[0], ...legs.flatMap(({ vertices }) => vertices.slice(1))],
      segments: legs.flatMap(({ segments }) => segments),
    },
  };
}
