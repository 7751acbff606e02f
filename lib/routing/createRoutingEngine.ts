import { runToCompletion, scaleProgress, type SlicedTask } from '@/lib/async/runInSlices';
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
  NetworkPoint,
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

type RoutablePark = Pick<ParkData, 'graph' | 'trails'>;

export function createRoutingEngine(park: RoutablePark): RoutingEngine {
  return runToCompletion(buildRoutingEngine(park));
}

export function* buildRoutingEngine(park: RoutablePark): SlicedTask<RoutingEngine> {
  const network = yield* scaleProgress(buildNetwork(park), 0, 0.3);
  const snapToNetwork = yield* scaleProgress(createEdgeSnapper(park.graph), 0.3, 1);
  let markedEdgeCosts: Float64Array | undefined;

  function selectEdgeCosts(options?: RouteOptions): Float64Array {
    if (options?.preference !== 'marked') return network.edgeLengthsM;
    return (markedEdgeCosts ??= getEdgeCosts(network, MARKED_COST_FACTORS));
  }

  function searchFrom(start: LatLon, options?: RouteOptions): RouteSearch | null {
    const startPoint = snapToNetwork(start);
    if (startPoint === null) return null;
    return createRouteSearch({ network, snapToNetwork }, selectEdgeCosts(options), startPoint);
  }

  function findRoute(
    start: NetworkPoint | null,
    end: NetworkPoint | null,
    options?: RouteOptions,
  ): RouteResult {
    if (start === null || end === null) return { status: 'off_trail' };
    const search = new DijkstraSearch(network, selectEdgeCosts(options), start, end.coordinate);
    const spans = search.findPath(end);
    return spans ? { status: 'ok', ...buildRoute(network, spans) } : { status: 'disconnected' };
  }

  function measureRoute(start: LatLon, end: LatLon, options?: RouteOptions): RouteResult {
    return findRoute(snapToNetwork(start), snapToNetwork(end), options);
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
        const part = findRoute(start, end);
        if (part.status !== 'ok') return { status: part.status, legIndex };
        parts.push(part);
        start = end;
      }
      legs.push(joinRoutes(parts));
    }
    return { ...joinRoutes(legs), status: 'ok', legs };
  }

  return { network, snapToNetwork, measureRoute, measureWaypoints, searchFrom };
}
