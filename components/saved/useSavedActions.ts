import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { UNDO_TIMEOUT_MS } from '@/lib/saved/createRecordEditor';
import { getRecordEditor } from '@/lib/saved/getRecordEditor';
import type { SavedReference } from '@/lib/saved/savedEntries';
import { useServices } from '@/lib/services/ServicesContext';
import { toastStore } from '@/lib/stores/toastStore';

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
    const { showToast } = toastStore.getStore(services).getState();

    function openRename({ kind, id }: SavedReference): void {
      router.navigate({ pathname: '/rename', params: { kind, id } });
    }

    return {
      openRename,
      announceSave(reference) {
        playSuccessHaptic();
        showToast({
          message: t('savedToast', { name: reference.name }),
          action: { label: t('rename'), onPress: () => openRename(reference) },
        });
      },
      deleteWithUndo({ kind, id, name }) {
        const editor = getRecordEditor(services, kind);
        editor.deleteRecord(id);
        showToast({
          message: t('deletedToast', { name }),
          durationMs: UNDO_TIMEOUT_MS,
          action: { label: t('undo'), onPress: () => editor.undoDeletion(id) },
        });
      },
    };
  }, [services, t]);
}
