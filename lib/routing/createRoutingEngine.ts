import type { LatLon } from '@/lib/geo/types';
import type { ParkData } from '@/lib/park/types';

import { buildNetwork } from './buildNetwork';
import { buildRoute } from './buildRoute';
import { createEdgeSnapper } from './createEdgeSnapper';
import { createRouteSearch } from './createRouteSearch';
import { DijkstraSearch } from './DijkstraSearch';
import { getEdgeCosts } from './getEdgeCosts';
import { joinRoutes } from './joinRoutes';
import type {
  Route,
  RouteOptions,
  RouteResult,
  RouteSearch,
  RoutingEngine,
  Waypoint,
  WaypointRouteResult,
} from './types';

/** At dusk, 2 km of marked trail or road is easier to follow than 1 km of unmarked path. */
const MARKED_COST_FACTORS = { marked: 1, road: 1.1, unmarked: 2 };

export function createRoutingEngine(park: Pick<ParkData, 'graph' | 'trails'>): RoutingEngine {
  const network = buildNetwork(park);
  const snapToNetwork = createEdgeSnapper(park.graph);
  let markedEdgeCosts: Float64Array | undefined;

  function searchFrom(start: LatLon, options?: RouteOptions): RouteSearch | null {
    const startPoint = snapToNetwork(start);
    if (startPoint === null) return null;
    const edgeCosts =
      options?.preference === 'marked'
        ? (markedEdgeCosts ??= getEdgeCosts(network, MARKED_COST_FACTORS))
        : network.edgeLengthsM;
    return createRouteSearch({ network, snapToNetwork }, edgeCosts, startPoint);
  }

  function measureRoute(start: LatLon, end: LatLon, options?: RouteOptions): RouteResult {
    return searchFrom(start, options)?.measureRouteTo(end) ?? { status: 'off_trail' };
  }

  function measureWaypoints(waypoints: readonly Omit<Waypoint, 'name'>[]): WaypointRouteResult {
    if (waypoints.length < 2) {
      throw new RangeError(`waypoints.length must be at least 2, received ${waypoints.length}`);
    }
    const legs: Route[] = [];
    let start = snapToNetwork(waypoints[0]);
    for (let legIndex = 0; legIndex < waypoints.length - 1; legIndex++) {
      const waypoint = waypoints[legIndex + 1];
      const parts: Route[] = [];
      for (const position of [...(waypoint.shapingPoints ?? []), waypoint]) {
        const end = snapToNetwork(position);
        if (start === null || end === null) return { status: 'off_trail', legIndex };
        const spans = new DijkstraSearch(network, network.edgeLengthsM, start).findPath(end);
        if (spans === null) return { status: 'disconnected', legIndex };
        parts.push(buildRoute(network, spans));
        start = end;
      }
      legs.push(joinRoutes(parts));
    }
    return { ...joinRoutes(legs), status: 'ok', legs };
  }

  return { network, snapToNetwork, measureRoute, measureWaypoints, searchFrom };
}
