import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { storageQueueStore } from '@/lib/persistence/storageQueueStore';
import type { WriteProblem } from '@/lib/persistence/types';
import { useIsForeground } from '@/lib/stores/deviceStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useRetryWrites } from './useRetryWrites';

/** Long enough to read two sentences and reach the action. */
const TOAST_DURATION_MS = 8000;

/** Reports failed reads and writes, and retries the writes when the app opens or closes. */
export function StorageMonitor(): null {
  const { t } = useTranslation(['saved', 'common']);
  const isForeground = useIsForeground();
  const retryWrites = useRetryWrites();
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  const dismissToast = useAppStore(toastStore, (state) => state.dismissToast);
  const retryFailedWrites = useAppStore(storageQueueStore, (state) => state.retryFailedWrites);
  const lastWriteFailure = useAppStore(storageQueueStore, (state) => state.lastWriteFailure);
  const hasFailedRead = useAppStore(storageQueueStore, ({ readProblems }) =>
    Object.values(readProblems).includes('read_failed'),
  );

  const showWriteFailure = useEffectEvent((problem: WriteProblem) =>
    showToast({
      message: t(`storage.write.${problem}`),
      durationMs: TOAST_DURATION_MS,
      action:
        problem === 'write_failed'
          ? { label: t('common:tryAgain'), onPress: retryWrites }
          : undefined,
    }),
  );

  useEffect(() => {
    if (!lastWriteFailure) return;
    const toastId = showWriteFailure(lastWriteFailure.problem);
    return () => dismissToast(toastId);
  }, [lastWriteFailure, dismissToast]);

  // Depends on `t`, because a read at launch fails before the language has been applied.
  useEffect(() => {
    if (!hasFailedRead) return;
    const toastId = showToast({
      message: t('storage.launchReadFailed'),
      durationMs: TOAST_DURATION_MS,
    });
    return () => dismissToast(toastId);
  }, [hasFailedRead, showToast, dismissToast, t]);

  useEffect(() => {
    void retryFailedWrites();
  }, [isForeground, retryFailedWrites]);

  return null;
}
