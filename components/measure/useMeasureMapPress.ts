import { useCallback, useState } from 'react';

import { playSelectionHaptic, playWarningHaptic } from '@/components/ui/haptics';
import { useMapPressHandler } from '@/components/ui/useMapPressHandler';
import { usePark } from '@/components/ui/usePark';
import type { MapPress } from '@/lib/map/types';
import { pickWaypoint } from '@/lib/measure/pickWaypoint';
import { applyMapPress, type WaypointSlots } from '@/lib/measure/waypointSlots';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { useServices } from '@/lib/services/ServicesContext';
import { measureStore } from '@/lib/stores/measureStore';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export type PressOutcomeType = 'applied' | 'off_trail' | 'limit_reached';

/** What the last press on the map did, and the undo history that it left. */
interface PressOutcome {
  type: PressOutcomeType;
  history: readonly WaypointSlots[];
}

/** Turns presses on the map into waypoints. Returns the outcome of a press until the next edit. */
export function useMeasureMapPress(): PressOutcomeType | null {
  const services = useServices();
  const park = usePark();
  // Undo restores earlier slots, but every edit and undo replaces the history.
  const history = useAppStore(measureStore, (state) => state.history);
  const [outcome, setOutcome] = useState<PressOutcome | null>(null);

  useMapPressHandler(
    useCallback(
      ({ position, poiId, savedPlaceId }: MapPress) => {
        const store = measureStore.getStore(services);
        const { history: previousHistory, editSlots } = store.getState();
        const savedPlace = savedStore
          .getStore(services)
          .getState()
          .places.find(({ id }) => id === savedPlaceId);
        const waypoint = pickWaypoint(
          park,
          getRoutingEngine(),
          savedPlace ?? { ...position, poiId },
        );
        if (waypoint) editSlots((current) => applyMapPress(current, waypoint));

        const nextHistory = store.getState().history;
        if (nextHistory === previousHistory) {
          playWarningHaptic();
          setOutcome({ type: waypoint ? 'limit_reached' : 'off_trail', history: nextHistory });
        } else {
          playSelectionHaptic();
          setOutcome({ type: 'applied', history: nextHistory });
        }
      },
      [services, park],
    ),
  );

  return outcome?.history === history ? outcome.type : null;
}
