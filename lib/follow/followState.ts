import { getCoordinateAtDistance } from '@/lib/geo/linearReferencing';
import type { Coordinate } from '@/lib/geo/types';
import { decodePath, encodePath } from '@/lib/gpx/pathEncoding';
import type { Poi } from '@/lib/park/types';

import { findOriginDistanceM, rotateLoop } from './findOrigin';
import { createFollowedRoute, type FollowedRoute } from './followedRoute';
import { getRoutePosition } from './getRoutePosition';
import { isInEndZone } from './hypotheses';
import type { FollowSession, Progress } from './types';
import { createProgress, updateProgress, type FollowFix } from './updateProgress';

/** A route that is being followed. */
export interface FollowState {
  session: FollowSession;
  route: FollowedRoute;
  progress: Progress;
}

export interface FollowRequest {
  name: string;
  /** Two or more vertices. */
  path: readonly Coordinate[];
  trailId?: string;
  isReturn?: boolean;
}

export function createFollowState(request: FollowRequest, startTimeMs: number): FollowState {
  const { name, path, trailId = null, isReturn = false } = request;
  return {
    session: {
      startTimeMs,
      name,
      trailId,
      encodedPath: encodePath(path),
      originDistanceM: null,
      isReturn,
      keepsScreenOn: false,
    },
    route: createFollowedRoute(path),
    progress: createProgress(),
  };
}

export function restoreFollowState(session: FollowSession, progress: Progress): FollowState {
  return { session, route: createFollowedRoute(decodePath(session.encodedPath)), progress };
}

/** Returns the state after `fix`. The first fix on the route also settles where the walk began. */
export function applyFix(state: FollowState, fix: FollowFix, pois: readonly Poi[]): FollowState {
  const { session, route } = state;
  const progress = updateProgress(route, state.progress, fix);
  if (progress === state.progress) return state;
  if (session.originDistanceM !== null || progress.status === 'not_joined') {
    return { session, route, progress };
  }

  const originDistanceM = findOriginDistanceM(pois, route, progress.hypotheses[0], fix);
  if (!route.isLoop || originDistanceM === 0) {
    return { session: { ...session, originDistanceM }, route, progress };
  }
  // A loop that is joined at another trailhead must also end there.
  const rotatedRoute = createFollowedRoute(rotateLoop(route, originDistanceM));
  return {
    session: { ...session, encodedPath: encodePath(rotatedRoute.path), originDistanceM: 0 },
    route: rotatedRoute,
    progress: updateProgress(rotatedRoute, createProgress(progress.prefersReversed), fix),
  };
}

/** False at the start of a route that is not a loop, where only one direction leads anywhere. */
export function canReverse({ route, progress }: FollowState): boolean {
  if (route.isLoop || progress.status === 'not_joined') return true;
  const { distanceM, isReversed } = getRoutePosition(route, progress);
  return !isInEndZone(route, { distanceM, isReversed: !isReversed });
}

/** Returns the state with the opposite direction of travel, from where the hiker is. */
export function reverseDirection({ session, route, progress }: FollowState): FollowState {
  const { distanceM, isReversed } = getRoutePosition(route, progress);
  const reversed = createProgress(!isReversed);
  if (progress.status === 'not_joined') return { session, route, progress: reversed };

  // The route can pass this point twice, as at a loop's start, so the passes are weighed again.
  const position = getCoordinateAtDistance(route.path, route.distancesM, distanceM);
  const fix = { ...position, accuracyM: null, timestampMs: progress.hypotheses[0].timestampMs };
  const { status } = progress;
  return { session, route, progress: { ...updateProgress(route, reversed, fix), status } };
}
