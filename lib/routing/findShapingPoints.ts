import { getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { LatLon } from '@/lib/geo/types';

import { DijkstraSearch } from './DijkstraSearch';
import type { NetworkPoint, RoutingEngine } from './types';

/** Two routes between the same points whose lengths agree this closely are the same route. */
const LENGTH_TOLERANCE_M = 1e-4;

/**
 * Returns vertices of `path` such that the shortest route from its start through them to its end
 * is `path` itself. `path` must run along the network.
 */
export function findShapingPoints(
  { network, snapToNetwork }: RoutingEngine,
  path: readonly LatLon[],
): LatLon[] {
  const distancesM = getCumulativeDistancesM(path);
  // A vertex ends several of the bisection's ranges, and is snapped once.
  const pointsByIndex: Partial<Record<number, NetworkPoint>> = {};
  const snapVertex = (index: number): NetworkPoint =>
    (pointsByIndex[index] ??= snapToNetwork(path[index])!);

  function isShortestRoute(startIndex: number, endIndex: number): boolean {
    const start = snapVertex(startIndex);
    const end = snapVertex(endIndex);
    const search = new DijkstraSearch(network, network.edgeLengthsM, start, end.coordinate);
    const lengthM = distancesM[endIndex] - distancesM[startIndex];
    return search.findCost(end) > lengthM - LENGTH_TOLERANCE_M;
  }

  function bisectPath(startIndex: number, endIndex: number): LatLon[] {
    if (endIndex - startIndex <= 1) return [];
    if (isShortestRoute(startIndex, endIndex)) return [];
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const { lat, lon } = path[middleIndex];
    return [
      ...bisectPath(startIndex, middleIndex),
      { lat, lon },
      ...bisectPath(middleIndex, endIndex),
    ];
  }

  return bisectPath(0, path.length - 1);
}
