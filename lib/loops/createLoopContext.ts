import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { ParkData, Poi } from '@/lib/park/types';
import { DijkstraSearch } from '@/lib/routing/DijkstraSearch';
import { MAX_PASSING_DISTANCE_M } from '@/lib/routing/findPoisAlongPath';
import { getEdgeCosts } from '@/lib/routing/getEdgeCosts';
import type { Network, NetworkPoint, RoutingEngine } from '@/lib/routing/types';

import { getEdgeTotals, type TotalsTable } from './getEdgeTotals';
import type { LoopFeature, LoopRequest } from './types';

/** A kilometre of road is as unattractive as 5 km of marked trail. */
const LOOP_COST_FACTORS = { marked: 1, unmarked: 2.4, road: 5 };

/** A spur winds, so it is longer than the straight line from the trail to its POI. */
const MAX_SPUR_LENGTH_M = 1.5 * MAX_PASSING_DISTANCE_M;

export interface FeaturePoint {
  poi: Poi;
  point: NetworkPoint;
  /** The junctions from which a short spur leads to `point`. */
  nearbyNodes: ReadonlySet<number>;
}

/** What the steps of one loop request share. */
export interface LoopContext {
  park: ParkData;
  engine: RoutingEngine;
  request: LoopRequest;
  start: NetworkPoint;
  edgeCosts: Float64Array;
  edgeTotals: TotalsTable;
  /** The length of a level loop of the requested time. */
  levelDistanceM: number;
  /** The POIs in reach that have the requested feature. */
  featurePoints: FeaturePoint[];
}

function hasFeature(poi: Poi, feature: LoopFeature): boolean {
  if (poi.reservation === 'required') return false;
  return poi.category === feature || (feature === 'campfire' && poi.facilities.includes(feature));
}

function findNearbyNodes(network: Network, point: NetworkPoint): Set<number> {
  const search = new DijkstraSearch(network, network.edgeLengthsM, point);
  search.settleNodes(MAX_SPUR_LENGTH_M);
  return new Set(
    search.settledNodes.filter(
      (node) =>
        getDistanceM(network.nodeCoordinates[node], point.coordinate) <= MAX_PASSING_DISTANCE_M,
    ),
  );
}

/** Returns null if `request.start` is off the network. */
export function createLoopContext(
  park: ParkData,
  engine: RoutingEngine,
  request: LoopRequest,
): LoopContext | null {
  const start = engine.snapToNetwork(request.start);
  if (start === null) return null;
  const { feature } = request;
  const levelDistanceM = (request.movingMinutes / 60) * request.paceKmh * 1000;
  const featurePoints = park.pois
    .filter((poi) => feature !== null && hasFeature(poi, feature))
    .filter((poi) => getDistanceM(start.coordinate, poi.accessPoint) < levelDistanceM / 2)
    .flatMap((poi) => {
      const point = engine.snapToNetwork(poi.accessPoint);
      return point ? [{ poi, point, nearbyNodes: findNearbyNodes(engine.network, point) }] : [];
    });
  const edgeCosts = getEdgeCosts(engine.network, LOOP_COST_FACTORS);
  const edgeTotals = getEdgeTotals(engine.network, start.coordinate, request.paceKmh);
  return { park, engine, request, start, edgeCosts, edgeTotals, levelDistanceM, featurePoints };
}
