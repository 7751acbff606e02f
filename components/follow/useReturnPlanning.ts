import { useEffect } from 'react';

import { runInSlices } from '@/lib/async/runInSlices';
import { createReturnPlan } from '@/lib/follow/createReturnPlan';
import type { FollowState } from '@/lib/follow/followState';
import { getRoutePosition } from '@/lib/follow/getRoutePosition';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { followStore } from '@/lib/stores/followStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Keeps the store's `returnPlan` in step with the route and the point where the walk began. */
export function useReturnPlanning({ session, route, progress }: FollowState): void {
  const setReturnPlan = useAppStore(followStore, (state) => state.setReturnPlan);
  const originDistanceM = session.originDistanceM ?? getRoutePosition(route, progress).distanceM;

  useEffect(() => {
    if (session.isReturn) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    runInSlices(createReturnPlan(getRoutingEngine(), route, originDistanceM), { signal }).then(
      (plan) => {
        if (!signal.aborted) setReturnPlan(plan);
      },
      (error: unknown) => {
        if (!signal.aborted) throw error;
      },
    );
    return () => {
      controller.abort();
      setReturnPlan(null);
    };
  }, [route, originDistanceM, session.isReturn, setReturnPlan]);
}
