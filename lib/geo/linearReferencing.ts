import { getDistanceM } from './getDistanceM';
import { interpolateCoordinate } from './interpolateCoordinate';
import type { Coordinate, LatLon } from './types';

/** Returns the distance from the start of `path` to each of its vertices. */
export function getCumulativeDistancesM(path: readonly LatLon[]): number[] {
  const distancesM = [0];
  for (let index = 1; index < path.length; index++) {
    distancesM.push(distancesM[index - 1] + getDistanceM(path[index - 1], path[index]));
  }
  return distancesM;
}

/** Returns the index of the first vertex of the segment that contains `distanceM`. */
export function findSegmentIndex(
  cumulativeDistancesM: readonly number[],
  distanceM: number,
): number {
  let lowIndex = 0;
  let highIndex = cumulativeDistancesM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (cumulativeDistancesM[middleIndex] <= distanceM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the point `distanceM` along `path`, clamped to its ends. */
export function getCoordinateAtDistance(
  path: readonly Coordinate[],
  cumulativeDistancesM: readonly number[],
  distanceM: number,
): Coordinate {
  if (distanceM <= 0) return path[0];
  if (distanceM >= cumulativeDistancesM[path.length - 1]) return path[path.length - 1];
  const index = findSegmentIndex(cumulativeDistancesM, distanceM);
  const segmentLengthM = cumulativeDistancesM[index + 1] - cumulativeDistancesM[index];
  const fraction = (distanceM - cumulativeDistancesM[index]) / segmentLengthM;
  return interpolateCoordinate(path[index], path[index + 1], fraction);
}
