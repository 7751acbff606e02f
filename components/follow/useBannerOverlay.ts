import { useMapOverlay } from '@/components/ui/useMapOverlay';
import type { MapOverlay } from '@/lib/map/types';
import { destinationStore } from '@/lib/stores/destinationStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Draws `overlay` while neither an open sheet nor a destination draws its own. */
export function useBannerOverlay(overlay: MapOverlay): void {
  const hasOpenSheet = useAppStore(sheetStore, ({ stack }) => stack.length > 0);
  const hasDestination = useAppStore(destinationStore, ({ destination }) => destination !== null);

  useMapOverlay(hasOpenSheet || hasDestination ? undefined : overlay);
}
