import type { ParkData, Trail } from './types';

const trailIndexes = new WeakMap<ParkData, Map<string, Trail>>();

/** Returns undefined for an unknown `trailId`, such as one from an old saved record or a link. */
export function findTrail(park: ParkData, trailId: string): Trail | undefined {
  const trailsById =
    trailIndexes.get(park) ?? new Map(park.trails.map((trail) => [trail.id, trail]));
  trailIndexes.set(park, trailsById);
  return trailsById.get(trailId);
}
