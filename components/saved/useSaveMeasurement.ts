import { randomUUID } from 'expo-crypto';

import { hasWaypoints } from '@/lib/saved/recordEquality';
import type { SavedMeasurementDraft } from '@/lib/saved/savedRecords';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import type { SaveToggle } from './types';
import { useSavedActions } from './useSavedActions';

export function useSaveMeasurement(draft: SavedMeasurementDraft | null): SaveToggle {
  const { announceSave, deleteWithUndo } = useSavedActions();
  const editor = useAppStore(savedStore, (state) => state.measurementEditor);
  const savedMeasurement = useAppStore(
    savedStore,
    ({ measurements }) =>
      draft && measurements.find((measurement) => hasWaypoints(measurement, draft.waypoints)),
  );

  return {
    isSaved: Boolean(savedMeasurement),
    async toggleSaved() {
      if (savedMeasurement) return deleteWithUndo({ kind: 'measurement', ...savedMeasurement });
      if (!draft) return;
      const positions = draft.waypoints.map(({ lat, lon }) => ({ lat, lon }));
      const measurement = await editor.addRecord({
        ...draft,
        id: randomUUID(),
        start: positions[0],
        end: positions[positions.length - 1],
        createdAt: new Date().toISOString(),
      });
      announceSave({ kind: 'measurement', ...measurement });
    },
  };
}
