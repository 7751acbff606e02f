import { useMemo } from 'react';

import { useLocationFix } from '@/components/location/useLocationFix';
import { usePark } from '@/components/ui/usePark';
import { createRemainingRouteFinder } from '@/lib/hike/createRemainingRouteFinder';
import type { Destination, Directions } from '@/lib/hike/types';
import { findPoi } from '@/lib/park/findPoi';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns the route from the latest precise fix to the destination, or null without such a fix. */
export function useLiveDirections({ lat, lon, poiId }: Destination): Directions | null {
  const park = usePark();
  const fix = useLocationFix();
  const paceKmh = useAppStore(settingsStore, (state) => state.settings.paceKmh);

  // Without a fix, opening a POI must not build the routing engine.
  const hasFix = fix !== null;
  const findRemainingRoute = useMemo(() => {
    if (!hasFix) return null;
    const target = (poiId !== null && findPoi(park, poiId)) || { lat, lon };
    return createRemainingRouteFinder(getRoutingEngine(), target);
  }, [hasFix, lat, lon, park, poiId]);

  return useMemo(
    () =>
      fix && findRemainingRoute && { position: fix, remaining: findRemainingRoute(fix, paceKmh) },
    [findRemainingRoute, fix, paceKmh],
  );
}
