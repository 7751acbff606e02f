import { useMemo } from 'react';

import { useLocationFix } from '@/components/location/useLocationFix';
import { getRemainingRoute } from '@/lib/hike/getRemainingRoute';
import type { Destination, Directions } from '@/lib/hike/types';
import { findPoi } from '@/lib/park/findPoi';
import { usePark } from '@/components/ui/usePark';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns the way from the hiker to `destination` after each location update, or null without a fix. */
export function useLiveDirections({ lat, lon, poiId }: Destination): Directions | null {
  const park = usePark();
  const fix = useLocationFix();
  const paceKmh = useAppStore(settingsStore, (state) => state.settings.paceKmh);

  return useMemo(() => {
    if (fix === null) return null;
    const target = (poiId !== null && findPoi(park, poiId)) || { lat, lon };
    return {
      position: fix,
      remaining: getRemainingRoute(getRoutingEngine(), fix, target, paceKmh),
    };
  }, [fix, lat, lon, paceKmh, park, poiId]);
}
