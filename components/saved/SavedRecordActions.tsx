import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { SavedReference } from '@/lib/saved/savedEntries';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useSavedActions } from './useSavedActions';

/** Rename and Delete for the header of a saved record's sheet. Delete closes the sheet. */
export function SavedRecordActions(reference: SavedReference): ReactElement {
  const { t } = useTranslation('saved');
  const { openRename, deleteWithUndo } = useSavedActions();
  const closeSheet = useAppStore(sheetStore, (state) => state.closeSheet);

  function deleteRecord(): void {
    closeSheet();
    deleteWithUndo(reference);
  }

  return (
    <>
      <IconButton
        icon="material:pencil-outline"
        label={t('rename')}
        onPress={() => openRename(reference)}
      />
      <IconButton icon="trash-outline" label={t('delete')} onPress={deleteRecord} />
    </>
  );
}
