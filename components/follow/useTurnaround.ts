import { useMemo } from 'react';

import { useNow } from '@/components/hike/useNow';
import type { FollowState } from '@/lib/follow/followState';
import { findWayToStart, getTurnaround, type Turnaround } from '@/lib/follow/getTurnaround';
import { followStore } from '@/lib/stores/followStore';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFollowPosition } from './useFollowPosition';

/** Returns null until the ways back are computed, and on a walk that is itself the way back. */
export function useTurnaround(state: FollowState): Turnaround | null {
  const plan = useAppStore(followStore, ({ returnPlan }) => returnPlan);
  const paceKmh = useAppStore(settingsStore, ({ settings }) => settings.paceKmh);
  const fix = useFollowPosition();
  const nowMs = useNow();
  const position = state.progress.status === 'off_route' ? fix : null;
  const wayToStart = useMemo(
    () => plan && findWayToStart(state, plan, position),
    [state, plan, position],
  );
  return useMemo(
    () => plan && wayToStart && getTurnaround(state, plan, wayToStart, paceKmh, nowMs),
    [state, plan, wayToStart, paceKmh, nowMs],
  );
}
