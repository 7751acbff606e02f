import type { Network, Surface } from './types';

/** A restricted edge stays routable, so that a hiker who stands on one gets a way out. */
const RESTRICTED_COST_FACTOR = 100;

/** Returns each edge's length times the factor of its surface. No factor may be less than 1. */
export function getEdgeCosts(
  { edges, edgeSurfaces, edgeLengthsM }: Network,
  costFactors: Record<Surface, number>,
): Float64Array {
  return edgeLengthsM.map(
    (lengthM, edgeIndex) =>
      lengthM *
      (edges[edgeIndex].isRestricted
        ? RESTRICTED_COST_FACTOR
        : costFactors[edgeSurfaces[edgeIndex]]),
  );
}
