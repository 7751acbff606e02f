import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { ParkData, Poi, Trail } from '@/lib/park/types';

/** A trailhead's car parks lie up to this far from its trails. */
const MAX_START_DISTANCE_M = 400;
/** Vertices are at most 20 m apart, so every fifth one resolves that distance well enough. */
const LOOP_VERTEX_STRIDE = 5;

/** Returns where a walk along `trail` can begin: at either end, or anywhere on a loop. */
function getStartPositions({ isLoop, geometry }: Trail): LatLon[] {
  return isLoop
    ? geometry.filter((_, index) => index % LOOP_VERTEX_STRIDE === 0)
    : [geometry[0], geometry[geometry.length - 1]];
}

/** Returns the trails that can be started from `parking`, marked trails first. */
export function findTrailsFromParking(park: ParkData, parking: Poi): Trail[] {
  const trails = park.trails.filter((trail) =>
    getStartPositions(trail).some((start) => getDistanceM(start, parking) <= MAX_START_DISTANCE_M),
  );
  return [...trails.filter(isMarkedTrail), ...trails.filter((trail) => !isMarkedTrail(trail))];
}
