import type { SlicedTask } from '@/lib/async/runInSlices';
import { getCoordinateAtDistance } from '@/lib/geo/linearReferencing';
import { measurePath } from '@/lib/geo/measurePath';
import { slicePath } from '@/lib/geo/slicePath';
import type { Coordinate, LatLon, PathMetrics } from '@/lib/geo/types';
import type { RoutingEngine } from '@/lib/routing/types';

import type { FollowedRoute } from './followedRoute';

/** The farthest point is then missed by under 2 minutes of walking. */
const SAMPLE_SPACING_M = 250;
const MAX_SAMPLE_COUNT = 200;
/** Farther from the network than this, the route itself is the known way back. */
const MAX_NETWORK_OFFSET_M = 50;

export interface WayToStart extends PathMetrics {
  path: Coordinate[];
}

export interface ReturnSample {
  /** The figures from the first vertex of the route to this sample. */
  fromPathStart: PathMetrics;
  toOrigin: PathMetrics;
}

export interface ReturnPlan {
  /** Evenly spaced along the route, from its first vertex to its last. */
  samples: ReturnSample[];
  /** `distanceM` is the last match on the route, from where it is retraced if no trail is near. */
  findWayToStart(position: LatLon, distanceM: number): WayToStart;
}

/** Finds the way back to the walk's origin, on marked trails and roads, from all along `route`. */
export function* createReturnPlan(
  engine: RoutingEngine,
  { path, distancesM, lengthM }: FollowedRoute,
  originDistanceM: number,
): SlicedTask<ReturnPlan> {
  const origin = getCoordinateAtDistance(path, distancesM, originDistanceM);
  // Edges are undirected, so one search from the origin serves every position.
  const search = engine.searchFrom(origin, { preference: 'marked' });

  function findWayToStart(position: LatLon, distanceM: number): WayToStart {
    const offsetM = engine.snapToNetwork(position)?.snapDistanceM ?? Infinity;
    const outbound = offsetM <= MAX_NETWORK_OFFSET_M ? search?.measureRouteTo(position) : undefined;
    if (outbound?.status !== 'ok') {
      const retracedPath = slicePath(path, distancesM, distanceM, originDistanceM);
      const way = [{ ...retracedPath[0], lat: position.lat, lon: position.lon }, ...retracedPath];
      return { ...measurePath(way), path: way };
    }
    return {
      path: [...outbound.geometry].reverse(),
      distanceM: outbound.distanceM,
      ascentM: outbound.descentM,
      descentM: outbound.ascentM,
    };
  }

  const intervalCount = Math.min(Math.ceil(lengthM / SAMPLE_SPACING_M) || 1, MAX_SAMPLE_COUNT);
  const samples: ReturnSample[] = [];
  let fromPathStart: PathMetrics = { distanceM: 0, ascentM: 0, descentM: 0 };
  for (let index = 0; index <= intervalCount; index++) {
    const sampleM = (lengthM * index) / intervalCount;
    const interval = slicePath(path, distancesM, fromPathStart.distanceM, sampleM);
    const climb = measurePath(interval);
    fromPathStart = {
      distanceM: sampleM,
      ascentM: fromPathStart.ascentM + climb.ascentM,
      descentM: fromPathStart.descentM + climb.descentM,
    };
    const { distanceM, ascentM, descentM } = findWayToStart(interval[interval.length - 1], sampleM);
    samples.push({ fromPathStart, toOrigin: { distanceM, ascentM, descentM } });
    yield index / intervalCount;
  }
  return { samples, findWayToStart };
}
