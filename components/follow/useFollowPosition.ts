import { selectLocationStatus } from '@/lib/location/locationSelectors';
import type { LocationFix } from '@/lib/location/types';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns the latest fix if it is precise, current and near the park, and `isEnabled` is true. */
export function useFollowPosition(isEnabled = true): LocationFix | null {
  return useAppStore(locationStore, (state) =>
    isEnabled && selectLocationStatus(state) === 'ready' ? state.fix : null,
  );
}
