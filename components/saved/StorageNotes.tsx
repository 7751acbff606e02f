import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { storageQueueStore } from '@/lib/persistence/storageQueueStore';
import { getRecordEditor } from '@/lib/saved/getRecordEditor';
import { SAVED_KINDS } from '@/lib/saved/savedEntries';
import { useServices } from '@/lib/services/ServicesContext';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useRetryWrites } from './useRetryWrites';
import { useSavedReadProblems } from './useSavedReadProblems';

/** Explains why the list differs from what is in storage. Renders nothing when it does not. */
export function StorageNotes(): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const services = useServices();
  const retryWrites = useRetryWrites();
  const readProblems = useSavedReadProblems();
  const hasFailedWrites = useAppStore(storageQueueStore, (state) => state.failedWriteCount > 0);

  function reloadRecords(): void {
    for (const kind of SAVED_KINDS) void getRecordEditor(services, kind).reloadRecords();
  }

  return (
    <>
      {readProblems.includes('read_failed') && (
        <Note
          tone="error"
          icon="alert-circle-outline"
          title={t('storage.readFailedTitle')}
          text={t('storage.readFailedText')}
          action={{ label: t('common:tryAgain'), onPress: reloadRecords }}
        />
      )}
      {hasFailedWrites && (
        <Note
          tone="warning"
          icon="warning-outline"
          title={t('storage.unsavedTitle')}
          text={t('storage.unsavedText')}
          action={{ label: t('common:tryAgain'), onPress: retryWrites }}
        />
      )}
      {readProblems.includes('newer_version') && (
        <Note icon="arrow-up-circle-outline" text={t('storage.newer_version')} />
      )}
      {readProblems.includes('unreadable') && (
        <Note icon="information-circle-outline" text={t('storage.unreadable')} />
      )}
    </>
  );
}
