import { selectLocationStatus } from '@/lib/location/locationSelectors';
import type { LocationStatus } from '@/lib/location/types';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export function useLocationStatus(): LocationStatus {
  return useAppStore(locationStore, selectLocationStatus);
}
