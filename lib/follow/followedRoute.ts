import type Flatbush from 'flatbush';

import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { indexPathSegments } from '@/lib/geo/indexPathSegments';
import { getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import { projectOntoPath } from '@/lib/geo/projectOntoPath';
import type { Coordinate, LatLon } from '@/lib/geo/types';

/** A path that ends this close to its start, such as across a parking place, is a loop. */
const MAX_LOOP_GAP_M = 100;
/** Two segments that share their nearest vertex differ by no more than rounding error. */
const TIE_TOLERANCE_M = 0.001;

export interface FollowedRoute {
  path: readonly Coordinate[];
  distancesM: readonly number[];
  lengthM: number;
  isLoop: boolean;
  segmentIndex: Flatbush;
}

/** A point where the route comes locally nearest to a position. */
export interface RoutePass {
  distanceM: number;
  offsetM: number;
}

/** `path` needs two or more vertices. */
export function createFollowedRoute(path: readonly Coordinate[]): FollowedRoute {
  const distancesM = getCumulativeDistancesM(path);
  const lengthM = distancesM[path.length - 1];
  const gapM = getDistanceM(path[0], path[path.length - 1]);
  const isLoop = gapM < Math.min(MAX_LOOP_GAP_M, lengthM / 4);
  return { path, distancesM, lengthM, isLoop, segmentIndex: indexPathSegments(path) };
}

/** Returns every pass of `route` within `radiusM` of `position`, in the order of the path. */
export function findRoutePasses(
  { path, distancesM, segmentIndex }: FollowedRoute,
  position: LatLon,
  radiusM: number,
): RoutePass[] {
  const projections = segmentIndex
    .search(...getBoundsAround(position, radiusM))
    .sort((first, second) => first - second)
    .map((index) => projectOntoPath(position, path, index, index + 1));

  function getNeighborOffsetM(index: number, step: number): number {
    const neighbor = projections[index + step];
    const isAdjacent = neighbor?.segmentIndex === projections[index].segmentIndex + step;
    return isAdjacent ? neighbor.distanceM : Infinity;
  }

  return projections
    .filter(
      ({ distanceM }, index) =>
        distanceM <= radiusM &&
        distanceM <= getNeighborOffsetM(index, -1) + TIE_TOLERANCE_M &&
        distanceM <= getNeighborOffsetM(index, 1) + TIE_TOLERANCE_M,
    )
    .map(({ segmentIndex: index, fraction, distanceM }) => ({
      distanceM: distancesM[index] + fraction * (distancesM[index + 1] - distancesM[index]),
      offsetM: distanceM,
    }))
    .filter(
      (pass, index, passes) =>
        index === 0 || pass.distanceM - passes[index - 1].distanceM > TIE_TOLERANCE_M,
    );
}
