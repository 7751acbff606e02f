import { isFarFromPark } from '@/lib/location/isFarFromPark';
import { selectPreciseFix } from '@/lib/location/locationSelectors';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns true if the latest fix, however old, is precise and beyond the map. */
export function useIsFarFromPark(): boolean {
  return useAppStore(locationStore, (state) => {
    const fix = selectPreciseFix(state);
    return fix !== null && isFarFromPark(fix);
  });
}
