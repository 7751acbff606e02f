import { millisecondsInDay } from 'date-fns/constants';

import { getCoordinateAtDistance } from '@/lib/geo/linearReferencing';
import type { Coordinate } from '@/lib/geo/types';
import { decodePath, encodePath } from '@/lib/gpx/pathEncoding';
import type { Poi } from '@/lib/park/types';

import { findOriginDistanceM, rotateLoop } from './findOrigin';
import { createFollowedRoute, type FollowedRoute } from './followedRoute';
import { getRoutePosition } from './getRoutePosition';
import type { FollowSession, Progress } from './types';
import {
  createProgress,
  isNearJoinPosition,
  updateProgress,
  type FollowFix,
} from './updateProgress';

/** Faster than a trail runner, so no route is completed at a higher average speed. */
const MAX_AVERAGE_SPEED_M_PER_S = 4;
/** Longer than a night at a campsite. An older session was left running after the walk. */
const MAX_IDLE_DURATION_MS = millisecondsInDay;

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
      joinTimeMs: null,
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

/** Records where and when the walk began, at the first `fix` on the route. */
function joinRoute(
  { session, route, progress }: FollowState,
  fix: FollowFix,
  pois: readonly Poi[],
): FollowState {
  const joinTimeMs = fix.timestampMs;
  const originDistanceM = findOriginDistanceM(pois, route, progress.hypotheses[0], fix);
  if (!route.isLoop || originDistanceM === 0) {
    return { session: { ...session, joinTimeMs, originDistanceM }, route, progress };
  }
  // A loop that is joined at another trailhead must also end there.
  const rotatedRoute = createFollowedRoute(rotateLoop(route, originDistanceM));
  const encodedPath = encodePath(rotatedRoute.path);
  return {
    session: { ...session, joinTimeMs, originDistanceM: 0, encodedPath },
    route: rotatedRoute,
    progress: updateProgress(rotatedRoute, createProgress(progress.prefersReversed), fix),
  };
}

/** Returns the state after `fix`, or `state` itself if the fix is ignored. */
export function applyFix(state: FollowState, fix: FollowFix, pois: readonly Poi[]): FollowState {
  const { session, route } = state;
  const progress = updateProgress(route, state.progress, fix);
  if (progress === state.progress) return state;
  const updated = { session, route, progress };
  if (session.joinTimeMs === null) {
    return progress.status === 'not_joined' ? updated : joinRoute(updated, fix, pois);
  }

  // A hiker who is back too soon set off the wrong way or left something in the car.
  const elapsedS = (fix.timestampMs - session.joinTimeMs) / 1000;
  const isPrematureArrival =
    progress.status === 'arrived' &&
    elapsedS < route.lengthM / MAX_AVERAGE_SPEED_M_PER_S &&
    isNearJoinPosition(route, progress, fix);
  if (!isPrematureArrival) return updated;
  const restarted = updateProgress(route, createProgress(progress.prefersReversed), fix);
  return { session, route, progress: restarted };
}

/** True if the hiker has not been on the route for so long that the walk must be over. */
export function isExpired(
  { session, progress }: Pick<FollowState, 'session' | 'progress'>,
  nowMs: number,
): boolean {
  const lastActiveTimeMs = progress.hypotheses[0]?.timestampMs ?? session.startTimeMs;
  return nowMs - lastActiveTimeMs > MAX_IDLE_DURATION_MS;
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

/** False just past the start of a route, where the other direction would end at once. */
export function canReverse(state: FollowState): boolean {
  const { route, progress } = state;
  const { isReversed } = getRoutePosition(route, reverseDirection(state).progress);
  return isReversed !== getRoutePosition(route, progress).isReversed;
}
