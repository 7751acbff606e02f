import { selectPreciseFix } from '@/lib/location/locationSelectors';
import type { LocationFix } from '@/lib/location/types';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useLocationDemand } from './useLocationDemand';

/**
 * Returns the latest precise fix, which may be stale, and keeps the GPS on while the screen has
 * focus. Returns null without the pass, the permission or a fix, and if `isEnabled` is false.
 */
export function useLocationFix(isEnabled = true): LocationFix | null {
  useLocationDemand(isEnabled);
  return useAppStore(locationStore, (state) => (isEnabled ? selectPreciseFix(state) : null));
}
