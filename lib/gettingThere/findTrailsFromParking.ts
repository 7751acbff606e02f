import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { ParkData, Poi, Trail } from '@/lib/park/types';

/** A trailhead's parking places lie up to this far from its trails. */
const MAX_START_DISTANCE_M = 400;
/** Vertices are at most 20 m apart, so every fifth one resolves that distance well enough. */
const LOOP_VERTEX_STRIDE = 5;

/** Returns the trails that can be started from `parking`, marked trails first. */
export function findTrailsFromParking(park: ParkData, parking: Poi): Trail[] {
  const [, south, , north] = getBoundsAround(parking, MAX_START_DISTANCE_M);

  // The latitude test rejects most positions without trigonometry.
  function isNearParking(position: LatLon): boolean {
    return (
      position.lat >= south &&
      position.lat <= north &&
      getDistanceM(position, parking) <= MAX_START_DISTANCE_M
    );
  }

  /** A walk can begin at either end of a trail, or anywhere on a loop. */
  function startsNearParking({ isLoop, geometry }: Trail): boolean {
    const stride = isLoop ? LOOP_VERTEX_STRIDE : geometry.length - 1;
    for (let index = 0; index < geometry.length; index += stride) {
      if (isNearParking(geometry[index])) return true;
    }
    return false;
  }

  const trails = park.trails.filter(startsNearParking);
  return [...trails.filter(isMarkedTrail), ...trails.filter((trail) => !isMarkedTrail(trail))];
}
