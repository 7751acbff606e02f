import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';

/** A trailhead's parking places lie up to this far from its trails. */
const MAX_START_DISTANCE_M = 400;

/** A walk can begin at either end of a trail, or anywhere on a loop. */
export function canStartTrailAt(
  position: LatLon,
  { geometry, isLoop }: { geometry: readonly LatLon[]; isLoop: boolean },
): boolean {
  const starts = isLoop ? geometry : [geometry[0], geometry[geometry.length - 1]];
  return starts.some((start) => getDistanceM(start, position) <= MAX_START_DISTANCE_M);
}
