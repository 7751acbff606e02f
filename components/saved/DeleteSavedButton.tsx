import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { SavedReference } from '@/lib/saved/savedEntries';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useSavedActions } from './useSavedActions';

/** For the end of a saved record's sheet, which it closes. */
export function DeleteSavedButton(reference: SavedReference): ReactElement {
  const { t } = useTranslation('saved');
  const { deleteWithUndo } = useSavedActions();
  const closeSheet = useAppStore(sheetStore, (state) => state.closeSheet);

  function deleteRecord(): void {
    closeSheet();
    deleteWithUndo(reference);
  }

  return (
    <Button
      isCompact
      variant="text"
      icon="trash-outline"
      label={t('delete')}
      onPress={deleteRecord}
    />
  );
}
