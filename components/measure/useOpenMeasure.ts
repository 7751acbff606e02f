import { useCallback } from 'react';

import { useRequirePass } from '@/components/pass/useRequirePass';
import { useShowSheet } from '@/components/ui/useShowSheet';
import type { Waypoint } from '@/lib/routing/types';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/**
 * Returns a function that opens Measure on the map, or the Pass screen without the pass.
 * `waypoints` replace the current measurement as one undo step; without them it is kept.
 * `name` names the route until its waypoints change.
 */
export function useOpenMeasure(): (waypoints?: readonly Waypoint[], name?: string) => void {
  const requirePass = useRequirePass();
  const showSheet = useShowSheet();
  const replaceWaypoints = useAppStore(measureStore, (state) => state.replaceWaypoints);
  const resetSheet = useAppStore(measureStore, (state) => state.resetSheet);
  return useCallback(
    (waypoints, name) =>
      requirePass(() => {
        if (waypoints) {
          replaceWaypoints(waypoints, name);
          resetSheet();
        }
        showSheet({ type: 'measure' });
      }),
    [requirePass, showSheet, replaceWaypoints, resetSheet],
  );
}
