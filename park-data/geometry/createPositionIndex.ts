import Flatbush from 'flatbush';
import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';
import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';

export interface PositionIndex {
  /** Returns the index of the nearest position within `maxDistanceM`, or undefined. */
  findNearest(position: LatLon, maxDistanceM: number): number | undefined;
  /** Returns the indexes of all positions within `maxDistanceM`, nearest first. */
  findWithin(position: LatLon, maxDistanceM: number): number[];
}

/** Indexes the non-empty `positions` in an equirectangular projection at their first latitude. */
export function createPositionIndex(positions: readonly LatLon[]): PositionIndex {
  const lonScale = Math.cos(positions[0].lat * RADIANS_PER_DEGREE);
  const index = new Flatbush(positions.length);
  for (const { lat, lon } of positions) index.add(lon * lonScale, lat);
  index.finish();

  const findNeighbors = ({ lat, lon }: LatLon, maxCount: number, maxDistanceM: number): number[] =>
    index.neighbors(lon * lonScale, lat, maxCount, maxDistanceM / METRES_PER_LAT_DEGREE);
  return {
    findNearest: (position, maxDistanceM) => findNeighbors(position, 1, maxDistanceM)[0],
    findWithin: (position, maxDistanceM) => findNeighbors(position, Infinity, maxDistanceM),
  };
}
