import type { FollowState } from './followState';
import { getProgressM } from './hypotheses';

/** Taking a loop the other way at its fork changes the direction, but hardly the progress. */
const MIN_PROGRESS_JUMP_M = 200;

export type FollowEvent = 'wrong_turn' | 'direction_change' | 'arrival';

/** Returns what the hiker must be alerted to in the change from `previous` to `current`. */
export function detectFollowEvent(previous: FollowState, current: FollowState): FollowEvent | null {
  const { route, progress } = current;
  if (route !== previous.route) return null;
  if (progress.status !== previous.progress.status) {
    if (progress.status === 'off_route') return 'wrong_turn';
    if (progress.status === 'arrived') return 'arrival';
  }
  if (!progress.isUnderway || !previous.progress.isUnderway) return null;
  const before = previous.progress.hypotheses[0];
  const after = progress.hypotheses[0];
  const jumpM = Math.abs(getProgressM(route, after) - getProgressM(route, before));
  return after.isReversed !== before.isReversed && jumpM > MIN_PROGRESS_JUMP_M
    ? 'direction_change'
    : null;
}
