import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { UNDO_TIMEOUT_MS } from '@/lib/saved/createRecordEditor';
import { getRecordEditor } from '@/lib/saved/getRecordEditor';
import type { SavedReference } from '@/lib/saved/savedEntries';
import { useServices } from '@/lib/services/ServicesContext';
import { recordToastStore } from '@/lib/stores/recordToastStore';

export interface SavedActions {
  /** Confirms a save, and offers to rename the record. */
  announceSave(reference: SavedReference): void;
  openRename(reference: SavedReference): void;
  deleteWithUndo(reference: SavedReference): void;
}

export function useSavedActions(): SavedActions {
  const { t } = useTranslation('saved');
  const services = useServices();

  return useMemo(() => {
    const { showRecordToast } = recordToastStore.getStore(services).getState();

    function openRename({ kind, id }: SavedReference): void {
      router.navigate({ pathname: '/rename', params: { kind, id } });
    }

    return {
      openRename,
      announceSave(reference) {
        playSuccessHaptic();
        showRecordToast(reference, {
          message: t('savedToast', { name: reference.name }),
          action: { label: t('rename'), onPress: () => openRename(reference) },
        });
      },
      deleteWithUndo(reference) {
        const { kind, id, name } = reference;
        const editor = getRecordEditor(services, kind);
        editor.deleteRecord(id);
        showRecordToast(reference, {
          message: t('deletedToast', { name }),
          durationMs: UNDO_TIMEOUT_MS,
          action: { label: t('undo'), onPress: () => editor.undoDeletion(id) },
        });
      },
    };
  }, [services, t]);
}
