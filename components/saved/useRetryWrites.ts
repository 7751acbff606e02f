import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { storageQueueStore } from '@/lib/persistence/storageQueueStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns a function that repeats the failed writes and shows the outcome. */
export function useRetryWrites(): () => Promise<void> {
  const { t } = useTranslation('saved');
  const retryFailedWrites = useAppStore(storageQueueStore, (state) => state.retryFailedWrites);
  const showToast = useAppStore(toastStore, (state) => state.showToast);

  return useCallback(async () => {
    const problem = await retryFailedWrites();
    showToast({ message: t(problem ? `storage.write.${problem}` : 'storage.retried') });
  }, [retryFailedWrites, showToast, t]);
}
