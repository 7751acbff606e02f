import { randomUUID } from 'expo-crypto';

import { isSamePlace } from '@/lib/saved/recordEquality';
import type { SavedPlaceDraft } from '@/lib/saved/savedRecords';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import type { SaveToggle } from './types';
import { useSavedActions } from './useSavedActions';

export function useSavePlace(draft: SavedPlaceDraft | null): SaveToggle {
  const { announceSave, deleteWithUndo } = useSavedActions();
  const editor = useAppStore(savedStore, (state) => state.placeEditor);
  const savedPlace = useAppStore(
    savedStore,
    ({ places }) => draft && places.find((place) => isSamePlace(place, draft)),
  );

  return {
    isSaved: Boolean(savedPlace),
    async toggleSaved() {
      if (savedPlace) return deleteWithUndo({ kind: 'place', ...savedPlace });
      if (!draft) return;
      const place = await editor.addRecord({
        ...draft,
        id: randomUUID(),
        createdAt: new Date().toISOString(),
      });
      announceSave({ kind: 'place', ...place });
    },
  };
}
