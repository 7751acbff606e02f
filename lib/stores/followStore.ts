import type { ReturnPlan } from '@/lib/follow/createReturnPlan';
import {
  applyFix,
  createFollowState,
  isExpired,
  restoreFollowState,
  reverseDirection,
  type FollowRequest,
  type FollowState,
} from '@/lib/follow/followState';
import { storedFollowProgress, storedFollowSession } from '@/lib/follow/storedFollowState';
import { createProgress, type FollowFix } from '@/lib/follow/updateProgress';
import { loadParkData } from '@/lib/park/loadParkData';
import type { Services } from '@/lib/services/Services';

import { defineStore } from './defineStore';

interface FollowStoreState {
  /** Null while nothing is followed. */
  current: FollowState | null;
  /** The ways back to the start of `current`. Null while they are being computed. */
  returnPlan: ReturnPlan | null;
  isHydrated: boolean;
  hydrateStore(): Promise<void>;
  /** Replaces the route that is being followed, if any. */
  startFollowing(request: FollowRequest): void;
  /** Brings back a state that `startFollowing` or `stopFollowing` replaced. */
  resumeFollowing(state: FollowState): void;
  stopFollowing(): void;
  /** Stops a walk that was left running, if the app has stayed in memory since. */
  stopExpiredWalk(): void;
  recordFix(fix: FollowFix): void;
  reverseDirection(): void;
  setKeepsScreenOn(keepsScreenOn: boolean): void;
  setReturnPlan(returnPlan: ReturnPlan | null): void;
}

async function readStoredState(services: Services): Promise<FollowState | null> {
  const [session, stored] = await Promise.all([
    storedFollowSession.readValue(services),
    storedFollowProgress.readValue(services),
  ]);
  if (!session) return null;
  const isSameSession = stored?.sessionStartTimeMs === session.startTimeMs;
  const progress = isSameSession ? stored.progress : createProgress();
  if (progress.status === 'arrived' || isExpired({ session, progress }, Date.now())) return null;
  return restoreFollowState(session, progress);
}

export const followStore = defineStore<FollowStoreState>((set, get, services) => {
  function setCurrent(current: FollowState | null): void {
    const previous = get().current;
    if (current === previous) return;
    set({ current });
    if (current?.session !== previous?.session) {
      void storedFollowSession.writeValue(services, current?.session ?? null);
    }
    void storedFollowProgress.writeValue(
      services,
      current && { sessionStartTimeMs: current.session.startTimeMs, progress: current.progress },
    );
  }

  function updateCurrent(update: (current: FollowState) => FollowState): void {
    const { current } = get();
    if (current) setCurrent(update(current));
  }

  return {
    current: null,
    returnPlan: null,
    isHydrated: false,

    async hydrateStore() {
      const restored = await readStoredState(services);
      set({ current: get().current ?? restored, isHydrated: true });
    },

    startFollowing(request) {
      const keepsScreenOn = get().current?.session.keepsScreenOn ?? false;
      const state = createFollowState(request, Date.now());
      setCurrent({ ...state, session: { ...state.session, keepsScreenOn } });
    },
    resumeFollowing: setCurrent,
    stopFollowing: () => setCurrent(null),
    stopExpiredWalk() {
      const { current } = get();
      if (current && isExpired(current, Date.now())) setCurrent(null);
    },
    recordFix: (fix) => updateCurrent((current) => applyFix(current, fix, loadParkData().pois)),
    reverseDirection: () => updateCurrent(reverseDirection),
    setKeepsScreenOn: (keepsScreenOn) =>
      updateCurrent((current) => ({ ...current, session: { ...current.session, keepsScreenOn } })),
    setReturnPlan: (returnPlan) => set({ returnPlan }),
  };
});

/** Returns the walk from its start until the hiker arrives or ends it, and otherwise null. */
export function selectActiveWalk({ current }: FollowStoreState): FollowState | null {
  return current?.progress.status === 'arrived' ? null : current;
}
