import { detectFollowEvent, type FollowEvent } from '@/lib/follow/detectFollowEvent';
import { applyFix, createFollowState, type FollowState } from '@/lib/follow/followState';
import { getRoutePosition } from '@/lib/follow/getRoutePosition';
import { getProgressM } from '@/lib/follow/hypotheses';
import type { FollowFix } from '@/lib/follow/updateProgress';
import type { Coordinate } from '@/lib/geo/types';
import type { Poi } from '@/lib/park/types';

import { createLocalPath, simulateWalk, type SimulatedFix, type WalkOptions } from './simulateWalk';

export function getStateProgressM({ route, progress }: FollowState): number {
  return getProgressM(route, getRoutePosition(route, progress));
}

/** Follows `path` through `fixes`. */
export function replayFixes(
  path: readonly Coordinate[],
  fixes: readonly FollowFix[],
  pois: readonly Poi[] = [],
): { state: FollowState; events: FollowEvent[]; progressesM: number[] } {
  let state = createFollowState({ name: 'Walk', path }, 0);
  const events: FollowEvent[] = [];
  const states = fixes.map((fix) => {
    const previous = state;
    state = applyFix(state, fix, pois);
    const event = detectFollowEvent(previous, state);
    if (event) events.push(event);
    return state;
  });
  return { state, events, progressesM: states.map(getStateProgressM) };
}

export function walkOffsets(
  offsets: Parameters<typeof createLocalPath>[0],
  options?: WalkOptions,
): SimulatedFix[] {
  return simulateWalk(createLocalPath(offsets), options);
}

/** Follows `path` through a noiseless walk along `offsets`. */
export function replayWalk(
  path: readonly Coordinate[],
  offsets: Parameters<typeof createLocalPath>[0],
): ReturnType<typeof replayFixes> {
  return replayFixes(path, walkOffsets(offsets));
}

export function getMaxErrorM(
  progressesM: readonly number[],
  fixes: readonly { trueDistanceM: number }[],
): number {
  return Math.max(
    ...fixes.map(({ trueDistanceM }, index) => Math.abs(progressesM[index] - trueDistanceM)),
  );
}
