import type { ReactElement } from 'react';

import { usePark } from '@/components/ui/usePark';
import { getSavedTrailName } from '@/lib/saved/getSavedTrailName';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { BookmarkButton, type BookmarkVariant } from './BookmarkButton';
import { useSavedActions } from './useSavedActions';

interface SaveTrailButtonProps {
  trailId: string;
  variant?: BookmarkVariant;
}

export function SaveTrailButton({ trailId, variant }: SaveTrailButtonProps): ReactElement {
  const { announceSave, deleteWithUndo } = useSavedActions();
  const editor = useAppStore(savedStore, (state) => state.trailEditor);
  const savedTrail = useAppStore(savedStore, ({ trails }) =>
    trails.find((trail) => trail.trailId === trailId),
  );
  const park = usePark();

  async function toggleSaved(): Promise<void> {
    if (savedTrail) {
      deleteWithUndo({ kind: 'trail', id: trailId, name: getSavedTrailName(park, savedTrail) });
      return;
    }
    const record = await editor.addRecord({ trailId, savedAt: new Date().toISOString() });
    announceSave({ kind: 'trail', id: trailId, name: getSavedTrailName(park, record) });
  }

  return (
    <BookmarkButton
      name={getSavedTrailName(park, { trailId })}
      variant={variant}
      isSaved={savedTrail !== undefined}
      toggleSaved={toggleSaved}
    />
  );
}
