import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { PathFinder } from './createPathFinder';
import type { Segment, Vertex } from './types';

/** Hikers walk directly between POIs this close, such as a bus stop and its trailhead. */
const MAX_LINK_DISTANCE_M = 1200;

/**
 * Returns the segments of the shortest paths between nearby `destinations`. Clipping the network
 * to the park's surroundings could otherwise turn such a walk into a detour of kilometres.
 */
export function findDestinationLinks(
  destinations: readonly Vertex[],
  pathFinder: PathFinder,
): Segment[] {
  return destinations.flatMap((start, index) =>
    destinations
      .slice(index + 1)
      .filter((end) => getDistanceM(start, end) <= MAX_LINK_DISTANCE_M)
      .flatMap((end) => pathFinder.findPath(start, end, ({ lengthM }) => lengthM)?.segments ?? []),
  );
}
