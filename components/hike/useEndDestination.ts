import { destinationStore } from '@/lib/stores/destinationStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns a function that closes the destination's sheet and clears the destination. */
export function useEndDestination(): () => void {
  const clearDestination = useAppStore(destinationStore, (state) => state.clearDestination);
  const closeSheet = useAppStore(sheetStore, (state) => state.closeSheet);
  return () => {
    closeSheet();
    clearDestination();
  };
}
