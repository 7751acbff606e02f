import { useCallback } from 'react';

import { useRequirePass } from '@/components/pass/useRequirePass';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { createSlots } from '@/lib/measure/waypointSlots';
import type { Waypoint } from '@/lib/routing/types';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/**
 * Returns a function that opens Measure on the map, or the Pass screen without the pass.
 * `waypoints` replace the current measurement as one undo step; without them it is kept.
 */
export function useOpenMeasure(): (waypoints?: readonly Waypoint[]) => void {
  const requirePass = useRequirePass();
  const showSheet = useShowSheet();
  const editSlots = useAppStore(measureStore, (state) => state.editSlots);
  const resetSheet = useAppStore(measureStore, (state) => state.resetSheet);
  return useCallback(
    (waypoints) =>
      requirePass(() => {
        if (waypoints) {
          editSlots(() => createSlots(waypoints));
          resetSheet();
        }
        showSheet({ type: 'measure' });
      }),
    [requirePass, showSheet, editSlots, resetSheet],
  );
}
