import type { FollowedRoute } from './followedRoute';
import type { Hypothesis, Progress } from './types';

export type RoutePosition = Pick<Hypothesis, 'distanceM' | 'isReversed'>;

/** Returns the best match, or the start of the chosen direction until the hiker is on the route. */
export function getRoutePosition(route: FollowedRoute, progress: Progress): RoutePosition {
  const isReversed = progress.prefersReversed;
  return progress.hypotheses[0] ?? { distanceM: isReversed ? route.lengthM : 0, isReversed };
}
