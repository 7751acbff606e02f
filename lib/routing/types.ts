import type { Coordinate, LatLon, PathMetrics } from '@/lib/geo/types';
import type { GraphEdge } from '@/lib/park/types';

/** A marked trail counts as `marked` also where it follows a road. */
export const SURFACES = ['marked', 'unmarked', 'road'] as const;
export type Surface = (typeof SURFACES)[number];

/** A point that a route must pass. */
export interface Waypoint extends LatLon {
  /** The name of the POI or saved place at this point, or null for a point picked on the map. */
  name: string | null;
  /** Hidden points that hold the leg ending at this waypoint on a course other than the shortest. */
  shapingPoints?: LatLon[];
}

/** A position on an edge, `offsetM` from its `fromNode`. */
export interface EdgePosition {
  edgeIndex: number;
  offsetM: number;
}

/** The point of the network that is nearest to a queried position. */
export interface NetworkPoint extends EdgePosition {
  coordinate: Coordinate;
  edge: GraphEdge;
  /** The distance from the queried position to `coordinate`. */
  snapDistanceM: number;
}

/** A directed part of an edge. It runs against the edge if `endOffsetM` < `startOffsetM`. */
export interface EdgeSpan {
  edgeIndex: number;
  startOffsetM: number;
  endOffsetM: number;
}

export interface RouteEdge extends EdgeSpan {
  edge: GraphEdge;
  surface: Surface;
  distanceM: number;
}

export interface Route extends PathMetrics {
  /** At least two coordinates, from the snapped start to the snapped end. */
  geometry: Coordinate[];
  edges: RouteEdge[];
}

export interface RouteFailure {
  status: 'off_trail' | 'disconnected';
}

export type RouteResult = ({ status: 'ok' } & Route) | RouteFailure;

/** A route through waypoints. `legs[index]` runs from waypoint `index` to waypoint `index + 1`. */
export interface WaypointRoute extends Route {
  legs: Route[];
}

export type WaypointRouteResult =
  ({ status: 'ok' } & WaypointRoute) | (RouteFailure & { legIndex: number });

/** `marked` accepts a detour to stay on marked trails and roads. */
export type RoutePreference = 'shortest' | 'marked';

export interface RouteOptions {
  preference?: RoutePreference;
}

export interface NearestTarget<Target> {
  target: Target;
  route: Route;
}

/** A one-to-many search. Its queries share the part of the network that is already explored. */
export interface RouteSearch {
  start: NetworkPoint;
  measureRouteTo(end: LatLon): RouteResult;
  /** Returns up to `limit` (default 1) reachable `targets`, nearest along the network first. */
  findNearest<Target extends LatLon | { accessPoint: LatLon }>(
    targets: readonly Target[],
    limit?: number,
  ): NearestTarget<Target>[];
}

/** The graph in typed arrays, with nodes numbered from 0. Each edge is an arc of both its nodes. */
export interface Network {
  coordinates: readonly Coordinate[];
  edges: readonly GraphEdge[];
  edgeSurfaces: readonly Surface[];
  edgeLengthsM: Float64Array;
  edgeFromNodes: Int32Array;
  edgeToNodes: Int32Array;
  nodeCoordinates: readonly Coordinate[];
  /** The arcs of `node` are those from `firstArcs[node]` up to `firstArcs[node + 1]`, exclusive. */
  firstArcs: Int32Array;
  arcEdges: Int32Array;
  arcTargetNodes: Int32Array;
}

export interface RoutingEngine {
  network: Network;
  /** Returns null if no edge lies within `MAX_SNAP_DISTANCE_M` of `position`. */
  snapToNetwork(position: LatLon): NetworkPoint | null;
  measureRoute(start: LatLon, end: LatLon, options?: RouteOptions): RouteResult;
  /** Measures the shortest route through two or more `waypoints`, in order. */
  measureWaypoints(waypoints: readonly Omit<Waypoint, 'name'>[]): WaypointRouteResult;
  /** Returns null if `start` is off the network. */
  searchFrom(start: LatLon, options?: RouteOptions): RouteSearch | null;
}
