import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import type { LocationFix } from '@/lib/location/types';

import { findRoutePasses, type FollowedRoute, type RoutePass } from './followedRoute';
import { advanceHypotheses, createHypotheses, getProgressM } from './hypotheses';
import type { Progress } from './types';

/** Over three standard deviations of GPS error under trees. A less accurate fix is ignored. */
const MAX_ON_ROUTE_OFFSET_M = 50;
/** Well inside the off-route limit, so that standing at that limit does not repeat the alert. */
const MAX_REJOIN_OFFSET_M = 25;
/** How many consecutive fixes, over how long, it takes to leave or rejoin the route. */
const LEAVE_STREAK = { fixCount: 3, durationMs: 15_000 };
const REJOIN_STREAK = { fixCount: 2, durationMs: 0 };
/** Until the hiker is this far from where they joined, a loop's end is not told from its start. */
const UNDERWAY_DISTANCE_M = 100;
const ARRIVAL_DISTANCE_M = 30;

export type FollowFix = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM' | 'timestampMs'>;

export function createProgress(prefersReversed = false): Progress {
  return {
    hypotheses: [],
    prefersReversed,
    joinPosition: null,
    isUnderway: false,
    status: 'not_joined',
    streak: null,
    timestampMs: null,
  };
}

/** True if `position` is near where the hiker reached the route, or if they have not reached it. */
export function isNearJoinPosition(
  route: FollowedRoute,
  { joinPosition }: Progress,
  position: LatLon,
): boolean {
  const radiusM = Math.min(UNDERWAY_DISTANCE_M, route.lengthM / 8);
  return joinPosition === null || getDistanceM(joinPosition, position) <= radiusM;
}

function matchFix(
  route: FollowedRoute,
  progress: Progress,
  fix: FollowFix,
  passes: readonly RoutePass[],
): Progress {
  const joinPosition = progress.joinPosition ?? { lat: fix.lat, lon: fix.lon };
  if (progress.isUnderway || !isNearJoinPosition(route, progress, fix)) {
    const hypotheses = advanceHypotheses(progress.hypotheses, passes, fix.timestampMs);
    const isUnderway = progress.isUnderway || !hypotheses[0].hasSkippedFix;
    return { ...progress, hypotheses, isUnderway };
  }
  const hypotheses = createHypotheses(route, passes, fix.timestampMs, progress.prefersReversed);
  return { ...progress, hypotheses, joinPosition };
}

function updateStatus(progress: Progress, offsetM: number, timestampMs: number): Progress {
  if (progress.hypotheses.length === 0) return progress;
  if (progress.status === 'not_joined') return { ...progress, status: 'on_route' };

  const isOnRoute = progress.status === 'on_route';
  const isContradicted = isOnRoute
    ? offsetM > MAX_ON_ROUTE_OFFSET_M
    : offsetM <= MAX_REJOIN_OFFSET_M;
  if (!isContradicted) return { ...progress, streak: null };

  const fixCount = (progress.streak?.fixCount ?? 0) + 1;
  const startTimeMs = progress.streak?.startTimeMs ?? timestampMs;
  const required = isOnRoute ? LEAVE_STREAK : REJOIN_STREAK;
  if (fixCount < required.fixCount || Math.abs(timestampMs - startTimeMs) < required.durationMs) {
    return { ...progress, streak: { fixCount, startTimeMs } };
  }
  return { ...progress, status: isOnRoute ? 'off_route' : 'on_route', streak: null };
}

function hasArrived(route: FollowedRoute, { hypotheses, isUnderway }: Progress): boolean {
  return isUnderway && route.lengthM - getProgressM(route, hypotheses[0]) <= ARRIVAL_DISTANCE_M;
}

/** Returns the progress after `fix`, or `progress` itself if the fix says nothing new. */
export function updateProgress(route: FollowedRoute, progress: Progress, fix: FollowFix): Progress {
  const isAccurate = (fix.accuracyM ?? 0) <= MAX_ON_ROUTE_OFFSET_M;
  if (progress.status === 'arrived' || !isAccurate) return progress;

  const passes = findRoutePasses(route, fix, MAX_ON_ROUTE_OFFSET_M);
  const offsetM = Math.min(...passes.map((pass) => pass.offsetM));
  const matched = passes.length > 0 ? matchFix(route, progress, fix, passes) : progress;
  const updated = {
    ...updateStatus(matched, offsetM, fix.timestampMs),
    timestampMs: fix.timestampMs,
  };
  return hasArrived(route, updated) ? { ...updated, status: 'arrived', streak: null } : updated;
}
