import { findSegmentIndex, getCoordinateAtDistance } from './linearReferencing';
import type { Coordinate } from './types';

/** Returns the part of `path` from `startM` to `endM`, reversed if `endM` is the smaller. */
export function slicePath(
  path: readonly Coordinate[],
  cumulativeDistancesM: readonly number[],
  startM: number,
  endM: number,
): Coordinate[] {
  if (endM < startM) return slicePath(path, cumulativeDistancesM, endM, startM).reverse();
  const innerVertices = path.slice(
    findSegmentIndex(cumulativeDistancesM, startM) + 1,
    findSegmentIndex(cumulativeDistancesM, endM) + 1,
  );
  return [getCoordinateAtDistance(path, cumulativeDistancesM, startM)].concat(
    innerVertices,
    getCoordinateAtDistance(path, cumulativeDistancesM, endM),
  );
}
