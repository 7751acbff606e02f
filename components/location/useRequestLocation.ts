import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/**
 * Returns a function that shows the system's permission dialog if it can be shown.
 * `LocationStateMessage` explains every outcome other than a current position.
 */
export function useRequestLocation(): () => Promise<void> {
  return useAppStore(locationStore, (state) => state.requestPermission);
}
