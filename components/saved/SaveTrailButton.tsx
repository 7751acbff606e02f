import type { ReactElement } from 'react';

import { usePark } from '@/components/ui/usePark';
import { findTrail } from '@/lib/park/findTrail';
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
  const trailName = findTrail(usePark(), trailId)?.name ?? trailId;

  async function toggleSaved(): Promise<void> {
    if (savedTrail)
      return deleteWithUndo({ kind: 'trail', id: trailId, name: savedTrail.name ?? trailName });
    const { name = trailName } = await editor.addRecord({
      trailId,
      savedAt: new Date().toISOString(),
    });
    announceSave({ kind: 'trail', id: trailId, name });
  }

  return (
    <BookmarkButton
      name={trailName}
      variant={variant}
      isSaved={savedTrail !== undefined}
      toggleSaved={toggleSaved}
    />
  );
}
