import Flatbush from 'flatbush';

import { getBounds } from '@/lib/geo/getBounds';
import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import { projectOntoPath, type PathProjection } from '@/lib/geo/projectOntoPath';
import type { Coordinate, LatLon } from '@/lib/geo/types';

/** A path that ends this close to its start, such as across a parking place, is a loop. */
const MAX_LOOP_GAP_M = 100;
/** Two segments that share their nearest vertex differ by no more than rounding error. */
const TIE_TOLERANCE_M = 0.001;
/** Indexing the segments in blocks lets even a long route start within a frame. */
const SEGMENTS_PER_BLOCK = 8;

export interface FollowedRoute {
  path: readonly Coordinate[];
  distancesM: readonly number[];
  lengthM: number;
  isLoop: boolean;
  /** The bounds of each run of `SEGMENTS_PER_BLOCK` segments. */
  blockIndex: Flatbush;
}

/** A point where the route comes locally nearest to a position. */
export interface RoutePass {
  distanceM: number;
  offsetM: number;
}

function indexBlocks(path: readonly LatLon[]): Flatbush {
  const blockIndex = new Flatbush(Math.ceil((path.length - 1) / SEGMENTS_PER_BLOCK));
  for (let index = 0; index < path.length - 1; index += SEGMENTS_PER_BLOCK) {
    blockIndex.add(...getBounds(path.slice(index, index + SEGMENTS_PER_BLOCK + 1)));
  }
  blockIndex.finish();
  return blockIndex;
}

/** `path` needs two or more vertices. */
export function createFollowedRoute(path: readonly Coordinate[]): FollowedRoute {
  const distancesM = getCumulativeDistancesM(path);
  const lengthM = distancesM[path.length - 1];
  const gapM = getDistanceM(path[0], path[path.length - 1]);
  const isLoop = gapM < Math.min(MAX_LOOP_GAP_M, lengthM / 4);
  return { path, distancesM, lengthM, isLoop, blockIndex: indexBlocks(path) };
}

/** Returns every pass of `route` within `radiusM` of `position`, in the order of the path. */
export function findRoutePasses(
  { path, distancesM, blockIndex }: FollowedRoute,
  position: LatLon,
  radiusM: number,
): RoutePass[] {
  const blocks = blockIndex.search(...getBoundsAround(position, radiusM));
  const projections: PathProjection[] = [];
  for (const block of blocks.sort((first, second) => first - second)) {
    const endIndex = Math.min((block + 1) * SEGMENTS_PER_BLOCK, path.length - 1);
    for (let index = block * SEGMENTS_PER_BLOCK; index < endIndex; index++) {
      projections.push(projectOntoPath(position, path, index, index + 1));
    }
  }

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
