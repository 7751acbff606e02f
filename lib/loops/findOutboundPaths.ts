import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import type { EdgeSpan, Network } from '@/lib/routing/types';

import type { LoopContext } from './createLoopContext';
import { sumSpanTotals } from './getEdgeTotals';
import { growSearchTree, type SearchTree } from './growSearchTree';

/** Each outbound path costs two more searches, which sets the time of a request. */
const MAX_OUTBOUND_PATH_COUNT = 10;
/** Leaves some paths for loops that pass a feature near the start, or on the way back. */
const MAX_FEATURE_PATH_COUNT = 5;
const SECTOR_COUNT = 12;
/** The outbound path is the first of the three sides of a loop. */
const IDEAL_TIME_FRACTION = 1 / 3;
/** Where paths lead in few directions only, longer and shorter ones make up the count. */
const SECTOR_TIME_FRACTIONS = [IDEAL_TIME_FRACTION, 1 / 2, 1 / 6];
const MAX_TIME_FRACTION_ERROR = 0.12;
/** Reaches the longest outbound path, also where it is mostly on roads. */
const MAX_COST_PER_LEVEL_METRE = 1.5;

/** True if `node` has an edge that is not part of the tree, which means that it lies on a cycle. */
function isOnCycle(network: Network, { search }: SearchTree, node: number): boolean {
  const { parentEdges } = search;
  for (let arc = network.firstArcs[node]; arc < network.firstArcs[node + 1]; arc++) {
    const edgeIndex = network.arcEdges[arc];
    const neighbour = network.arcTargetNodes[arc];
    if (edgeIndex !== parentEdges[node] && edgeIndex !== parentEdges[neighbour]) return true;
  }
  return false;
}

/** Returns the best path of about `timeFraction` of the time into each compass sector, best first. */
function findSectorPaths(
  { engine, request, start }: LoopContext,
  tree: SearchTree,
  timeFraction: number,
): EdgeSpan[][] {
  const { search, nodeTotals } = tree;
  const bestBySector = new Map<number, { node: number; penalty: number }>();
  for (const node of search.settledNodes) {
    const error = Math.abs(nodeTotals.minutes[node] / request.movingMinutes - timeFraction);
    if (error > MAX_TIME_FRACTION_ERROR || !isOnCycle(engine.network, tree, node)) continue;
    const bearingDeg = getBearingDeg(start.coordinate, engine.network.nodeCoordinates[node]);
    const sector = Math.floor((bearingDeg / 360) * SECTOR_COUNT);
    const penalty = search.nodeCosts[node] / nodeTotals.distanceM[node] + error;
    if (penalty < (bestBySector.get(sector)?.penalty ?? Infinity)) {
      bestBySector.set(sector, { node, penalty });
    }
  }
  return [...bestBySector.values()]
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ node }) => search.tracePath(node));
}

/** Returns the paths to the POIs with the requested feature, nearest to the ideal time first. */
function findFeaturePaths(context: LoopContext, { search }: SearchTree): EdgeSpan[][] {
  return context.featurePoints
    .flatMap(({ point }) => {
      const spans = search.findPath(point);
      if (spans === null) return [];
      const { minutes } = sumSpanTotals(context.edgeTotals, spans);
      return [{ spans, timeFraction: minutes / context.request.movingMinutes }];
    })
    .filter(({ timeFraction }) => timeFraction <= 1 / 2)
    .sort(
      (first, second) =>
        Math.abs(first.timeFraction - IDEAL_TIME_FRACTION) -
        Math.abs(second.timeFraction - IDEAL_TIME_FRACTION),
    )
    .slice(0, MAX_FEATURE_PATH_COUNT)
    .map(({ spans }) => spans);
}

/** Returns paths from the start in different directions, each to be completed into loops. */
export function findOutboundPaths(context: LoopContext): EdgeSpan[][] {
  const maxCost = context.levelDistanceM * MAX_COST_PER_LEVEL_METRE;
  const tree = growSearchTree(context, context.edgeCosts, context.start, maxCost);
  const paths = findFeaturePaths(context, tree);
  for (const timeFraction of SECTOR_TIME_FRACTIONS) {
    if (paths.length >= MAX_OUTBOUND_PATH_COUNT) break;
    paths.push(...findSectorPaths(context, tree, timeFraction));
  }
  return paths.slice(0, MAX_OUTBOUND_PATH_COUNT);
}
