import { useMemo } from 'react';

import { usePark } from '@/components/ui/usePark';
import { getSavedEntries, type SavedEntry } from '@/lib/saved/savedEntries';
import { importedTrackStore } from '@/lib/stores/importedTrackStore';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export function useSavedEntries(): SavedEntry[] {
  const park = usePark();
  const trails = useAppStore(savedStore, (state) => state.trails);
  const places = useAppStore(savedStore, (state) => state.places);
  const measurements = useAppStore(savedStore, (state) => state.measurements);
  const tracks = useAppStore(importedTrackStore, (state) => state.tracks);
  return useMemo(
    () => getSavedEntries(park, { trails, places, measurements, tracks }),
    [park, trails, places, measurements, tracks],
  );
}
