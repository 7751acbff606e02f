import { useMemo } from 'react';

import { useNow } from '@/components/ui/useNow';
import type { FollowState } from '@/lib/follow/followState';
import { findWayToStart, getTurnaround, type Turnaround } from '@/lib/follow/getTurnaround';
import { followStore } from '@/lib/stores/followStore';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFollowPosition } from './useFollowPosition';
import { useIsFarFromPark } from './useIsFarFromPark';

/** Returns null until the ways back are computed, on the way back itself, and away from the park. */
export function useTurnaround(state: FollowState): Turnaround | null {
  const isFarFromPark = useIsFarFromPark();
  const plan = useAppStore(followStore, ({ returnPlan }) => (isFarFromPark ? null : returnPlan));
  const paceKmh = useAppStore(settingsStore, ({ settings }) => settings.paceKmh);
  const fix = useFollowPosition(state.progress.status === 'off_route');
  const nowMs = useNow();
  const wayToStart = useMemo(() => plan && findWayToStart(state, plan, fix), [state, plan, fix]);
  return useMemo(
    () => plan && wayToStart && getTurnaround(state, plan, wayToStart, paceKmh, nowMs),
    [state, plan, wayToStart, paceKmh, nowMs],
  );
}
