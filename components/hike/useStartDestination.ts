import { useCallback } from 'react';

import { useRequestLocation } from '@/components/location/useRequestLocation';
import { useRequirePass } from '@/components/pass/useRequirePass';
import { useShowSheet } from '@/components/ui/useShowSheet';
import type { Destination } from '@/lib/hike/types';
import { destinationStore } from '@/lib/stores/destinationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

type StartDestination = (destination: Destination, options?: { showDirections?: boolean }) => void;

/** Returns a function that opens "Time to here" on the map, or the Pass screen without the pass. */
export function useStartDestination(): StartDestination {
  const requirePass = useRequirePass();
  const requestLocation = useRequestLocation();
  const showSheet = useShowSheet();
  const setDestination = useAppStore(destinationStore, (state) => state.setDestination);
  const showDirections = useAppStore(destinationStore, (state) => state.showDirections);

  return useCallback(
    (destination, options) =>
      requirePass(() => {
        setDestination(destination);
        if (options?.showDirections) showDirections();
        showSheet({ type: 'destination' });
        void requestLocation();
      }),
    [requestLocation, requirePass, setDestination, showDirections, showSheet],
  );
}
