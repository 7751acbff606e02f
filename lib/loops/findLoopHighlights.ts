import { isTrailhead } from '@/lib/park/isTrailhead';
import type { ParkData } from '@/lib/park/types';
import { findPoisAlongPath, type PoiAlongPath } from '@/lib/routing/findPoisAlongPath';

import type { Loop } from './types';

/** A POI this close to the start along the loop is part of the trailhead. */
const TRAILHEAD_DISTANCE_M = 150;

/** Returns the POIs worth walking `loop` for: the requested one first, then by rank. */
export function findLoopHighlights(park: ParkData, { route, featurePoi }: Loop): PoiAlongPath[] {
  function isHighlight({ poi, distanceFromStartM }: PoiAlongPath): boolean {
    if (poi === featurePoi) return true;
    const trailheadDistanceM = Math.min(distanceFromStartM, route.distanceM - distanceFromStartM);
    return !isTrailhead(poi) && trailheadDistanceM > TRAILHEAD_DISTANCE_M;
  }
  return findPoisAlongPath(park, route.geometry)
    .filter(isHighlight)
    .sort(
      (first, second) =>
        Number(second.poi === featurePoi) - Number(first.poi === featurePoi) ||
        first.poi.rank - second.poi.rank,
    );
}
