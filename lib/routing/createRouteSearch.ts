import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';

import { buildRoute } from './buildRoute';
import { MAX_SNAP_DISTANCE_M } from './createEdgeSnapper';
import { DijkstraSearch } from './DijkstraSearch';
import type { NetworkPoint, RouteSearch, RoutingEngine } from './types';

function getRoutingPosition(target: LatLon | { accessPoint: LatLon }): LatLon {
  return 'accessPoint' in target ? target.accessPoint : target;
}

export function createRouteSearch(
  { network, snapToNetwork }: Pick<RoutingEngine, 'network' | 'snapToNetwork'>,
  edgeCosts: Float64Array,
  start: NetworkPoint,
): RouteSearch {
  const search = new DijkstraSearch(network, edgeCosts, start);
  return {
    start,

    measureRouteTo(end) {
      const endPoint = snapToNetwork(end);
      if (endPoint === null) return { status: 'off_trail' };
      const spans = search.findPath(endPoint);
      if (spans === null) return { status: 'disconnected' };
      return { status: 'ok', ...buildRoute(network, spans) };
    },

    findNearest(targets, limit = 1) {
      // No path costs less than the straight line, so most targets need neither a snap nor a search.
      const candidates = targets
        .map((target) => {
          const position = getRoutingPosition(target);
          const minCost = getDistanceM(start.coordinate, position) - MAX_SNAP_DISTANCE_M;
          return { target, position, minCost };
        })
        .sort((first, second) => first.minCost - second.minCost);

      const matches: { target: (typeof targets)[number]; point: NetworkPoint; cost: number }[] = [];
      for (const { target, position, minCost } of candidates) {
        const maxCost = matches[limit - 1]?.cost ?? Infinity;
        if (minCost > maxCost) break;
        const point = snapToNetwork(position);
        if (point === null) continue;
        const cost = search.findCost(point, maxCost);
        if (cost === Infinity) continue;
        matches.push({ target, point, cost });
        matches.sort((first, second) => first.cost - second.cost);
      }
      return matches.slice(0, limit).map(({ target, point }) => ({
        target,
        route: buildRoute(network, search.findPath(point)!),
      }));
    },
  };
}
