import { useMemo } from 'react';

import type { UserLocationMarker } from '@/lib/map/types';
import { batteryStore, selectLocationUpdateMode } from '@/lib/stores/batteryStore';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useCompassHeading } from './useCompassHeading';
import { useLocationDemand } from './useLocationDemand';

/** Returns the location dot, and keeps the GPS on while the screen has focus. */
export function useUserLocationMarker(): UserLocationMarker | null {
  useLocationDemand();
  const fix = useAppStore(locationStore, (state) => state.fix);
  const isStale = useAppStore(locationStore, (state) => state.isStale);
  const mode = useAppStore(batteryStore, selectLocationUpdateMode);
  const compassHeadingDeg = useCompassHeading(fix !== null && !isStale && mode === 'normal');

  return useMemo(
    () =>
      fix && {
        lat: fix.lat,
        lon: fix.lon,
        accuracyM: fix.accuracyM,
        headingDeg: isStale ? null : (compassHeadingDeg ?? fix.courseDeg),
        isStale,
      },
    [compassHeadingDeg, fix, isStale],
  );
}
