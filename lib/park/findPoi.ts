import type { ParkData, Poi } from './types';

/** Returns undefined for an unknown `poiId`, such as one from an old saved record or a link. */
export function findPoi(park: ParkData, poiId: string): Poi | undefined {
  return park.pois.find(({ id }) => id === poiId);
}
