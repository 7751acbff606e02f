import { useMemo } from 'react';

import { buildDestinationOverlay } from '@/lib/hike/buildDestinationOverlay';
import type { Destination, Directions } from '@/lib/hike/types';
import type { MapOverlay } from '@/lib/map/types';
import { destinationStore } from '@/lib/stores/destinationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns the destination's marker, with the path once the hiker has asked for directions. */
export function useDestinationOverlay(
  destination: Destination,
  directions: Directions | null,
): MapOverlay {
  const areVisible = useAppStore(destinationStore, (state) => state.areDirectionsVisible);
  const visibleDirections = areVisible ? directions : null;
  return useMemo(
    () => buildDestinationOverlay(destination, visibleDirections),
    [destination, visibleDirections],
  );
}
