import type { ParkData, Trail } from './types';

/** Returns undefined for an unknown `trailId`, such as one from an old saved record or a link. */
export function findTrail(park: ParkData, trailId: string): Trail | undefined {
  return park.trails.find(({ id }) => id === trailId);
}
