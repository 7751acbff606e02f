import { DijkstraSearch, NO_EDGE } from '@/lib/routing/DijkstraSearch';
import type { EdgePosition } from '@/lib/routing/types';

import type { LoopContext } from './createLoopContext';
import { sumSpanTotals, type TotalsTable } from './getEdgeTotals';

export interface SearchTree {
  search: DijkstraSearch;
  /** The totals of the path from the source to each node. `minutes` is Infinity if unsettled. */
  nodeTotals: TotalsTable;
}

/**
 * Finds the lowest-cost path from `source` to the nearest `maxNodeCount` nodes within `maxCost`,
 * with its totals.
 */
export function growSearchTree(
  { engine: { network }, edgeTotals }: LoopContext,
  edgeCosts: Float64Array,
  source: EdgePosition,
  maxCost: number,
  maxNodeCount = Infinity,
): SearchTree {
  const search = new DijkstraSearch(network, edgeCosts, source);
  search.settleNodes(maxCost, maxNodeCount);

  const { edgeFromNodes, edgeToNodes, nodeCoordinates } = network;
  const { parentEdges, settledNodes } = search;
  const { distanceM: edgeLengthsM, minutes: edgeMinutes, areaM2: edgeAreasM2 } = edgeTotals;
  const distanceM = new Float64Array(nodeCoordinates.length);
  const minutes = new Float64Array(nodeCoordinates.length).fill(Infinity);
  const areaM2 = new Float64Array(nodeCoordinates.length);
  for (let index = 0; index < settledNodes.length; index++) {
    const node = settledNodes[index];
    const edgeIndex = parentEdges[node];
    if (edgeIndex === NO_EDGE) {
      const totals = sumSpanTotals(edgeTotals, search.tracePath(node));
      distanceM[node] = totals.distanceM;
      minutes[node] = totals.minutes;
      areaM2[node] = totals.areaM2;
      continue;
    }
    const isForward = edgeToNodes[edgeIndex] === node;
    const parent = isForward ? edgeFromNodes[edgeIndex] : edgeToNodes[edgeIndex];
    distanceM[node] = distanceM[parent] + edgeLengthsM[edgeIndex];
    minutes[node] = minutes[parent] + edgeMinutes[edgeIndex];
    areaM2[node] = areaM2[parent] + (isForward ? edgeAreasM2[edgeIndex] : -edgeAreasM2[edgeIndex]);
  }
  return { search, nodeTotals: { distanceM, minutes, areaM2 } };
}
