import type { FollowedRoute, RoutePass } from './followedRoute';
import type { RoutePosition } from './getRoutePosition';
import type { Hypothesis } from './types';

// The Viterbi algorithm over the passes of a route. Every cost is in metres of walking backwards.

/** Light enough that GPS noise does not outweigh continuity between neighbouring paths. */
const COST_PER_OFFSET_M = 0.3;
/** More than the offset of any pass costs, so a fix is only skipped to avoid a worse move. */
const SKIPPED_FIX_COST = 25;
/** Covers one interval of the slowest location updates. */
const MAX_SKIP_INTERVAL_MS = 45_000;
/** Walking back this far changes the direction. */
const REVERSAL_COST = 100;
/** The cost of any implausible move, such as rejoining the route after a shortcut. */
const JUMP_COST = 150;
/** A runner's speed. */
const MAX_SPEED_M_PER_S = 3;
/** Walking speed with breaks, which picks the likelier pass after a long gap between fixes. */
const TYPICAL_SPEED_M_PER_S = 1;
const COST_PER_UNEXPECTED_M = 0.02;
/** Along-route GPS error between two fixes. */
const MOVE_TOLERANCE_M = 50;
/** Decides between the two directions wherever they fit equally, as on a loop's shared stem. */
const UNCHOSEN_DIRECTION_COST = 40;
/** Nobody starts to follow a route this close to its end. */
const END_ZONE_LENGTH_M = 300;
/** Makes the earlier of two passes win at the first fix. */
const FULL_PROGRESS_COST = 20;
const MAX_HYPOTHESIS_COUNT = 12;

/** Returns the distance from the start of the route in the direction of `position`. */
export function getProgressM({ lengthM }: FollowedRoute, position: RoutePosition): number {
  return position.isReversed ? lengthM - position.distanceM : position.distanceM;
}

function isInEndZone(route: FollowedRoute, position: RoutePosition): boolean {
  const remainingM = route.lengthM - getProgressM(route, position);
  return remainingM < Math.min(END_ZONE_LENGTH_M, route.lengthM / 4);
}

function getTransitionCost(previous: Hypothesis, next: RoutePosition, timestampMs: number): number {
  const elapsedS = Math.max(timestampMs - previous.timestampMs, 0) / 1000;
  const advanceM = (next.distanceM - previous.distanceM) * (next.isReversed ? -1 : 1);
  let cost = next.isReversed === previous.isReversed ? 0 : REVERSAL_COST;
  if (advanceM < 0) {
    cost -= advanceM;
  } else if (advanceM > MOVE_TOLERANCE_M + elapsedS * MAX_SPEED_M_PER_S) {
    cost += JUMP_COST;
  } else if (advanceM > MOVE_TOLERANCE_M) {
    const unexpectedM = Math.abs(advanceM - elapsedS * TYPICAL_SPEED_M_PER_S);
    cost += Math.min(unexpectedM * COST_PER_UNEXPECTED_M, UNCHOSEN_DIRECTION_COST);
  }
  // A jump keeps the direction unless the fixes after it say otherwise.
  return Math.min(
    cost,
    JUMP_COST + (next.isReversed === previous.isReversed ? 0 : SKIPPED_FIX_COST),
  );
}

function createCandidates(
  passes: readonly RoutePass[],
  timestampMs: number,
  getCost: (position: RoutePosition) => number,
): Hypothesis[] {
  return passes.flatMap(({ distanceM, offsetM }) =>
    [false, true].map((isReversed) => ({
      distanceM,
      isReversed,
      cost: getCost({ distanceM, isReversed }) + offsetM * COST_PER_OFFSET_M,
      timestampMs,
      hasSkippedFix: false,
    })),
  );
}

function selectBest(candidates: Hypothesis[]): Hypothesis[] {
  const best = candidates.sort((a, b) => a.cost - b.cost).slice(0, MAX_HYPOTHESIS_COUNT);
  return best.map((hypothesis) => ({ ...hypothesis, cost: hypothesis.cost - best[0].cost }));
}

/** Returns the hypotheses for a fix with no history, best first. */
export function createHypotheses(
  route: FollowedRoute,
  passes: readonly RoutePass[],
  timestampMs: number,
  prefersReversed: boolean,
): Hypothesis[] {
  const getJoinCost = (position: RoutePosition): number =>
    (position.isReversed === prefersReversed ? 0 : UNCHOSEN_DIRECTION_COST) +
    (isInEndZone(route, position) ? REVERSAL_COST : 0) +
    (FULL_PROGRESS_COST * getProgressM(route, position)) / Math.max(route.lengthM, 1);
  return selectBest(createCandidates(passes, timestampMs, getJoinCost));
}

/** Returns the hypotheses after a fix that lies near `passes`, best first. */
export function advanceHypotheses(
  hypotheses: readonly Hypothesis[],
  passes: readonly RoutePass[],
  timestampMs: number,
): Hypothesis[] {
  const matched = createCandidates(passes, timestampMs, (position) =>
    Math.min(
      ...hypotheses.map(
        (previous) => previous.cost + getTransitionCost(previous, position, timestampMs),
      ),
    ),
  );
  const skipping = hypotheses
    .filter((previous) => !previous.hasSkippedFix)
    .filter((previous) => timestampMs - previous.timestampMs <= MAX_SKIP_INTERVAL_MS)
    .map((previous) => ({
      ...previous,
      cost: previous.cost + SKIPPED_FIX_COST,
      hasSkippedFix: true,
    }));
  return selectBest([...matched, ...skipping]);
}
