import type { LatLon } from '@/lib/geo/types';
import type { ParkData } from '@/lib/park/types';
import { findPoisAlongPath, type PoiAlongPath } from '@/lib/routing/findPoisAlongPath';

/** A POI this close along the path is being passed, so the one after it is next. */
const PASSING_DISTANCE_M = 20;
/** Several kilometres of trail. It bounds the work that each fix costs on a long route. */
const MAX_LOOKAHEAD_VERTEX_COUNT = 400;

export function findNextPoi(
  park: Pick<ParkData, 'pois'>,
  remainingPath: readonly LatLon[],
): PoiAlongPath | null {
  const pois = findPoisAlongPath(park, remainingPath.slice(0, MAX_LOOKAHEAD_VERTEX_COUNT));
  return pois.find(({ distanceFromStartM }) => distanceFromStartM > PASSING_DISTANCE_M) ?? null;
}
