import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services/ServicesContext';
import { followStore, selectIsFollowing } from '@/lib/stores/followStore';
import { selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';
import { toastStore } from '@/lib/stores/toastStore';

/** Returns a function that ends the walk. Ending it before the arrival can be undone. */
export function useStopFollowing(): () => void {
  const { t } = useTranslation('follow');
  const services = useServices();

  return () => {
    const state = followStore.getStore(services).getState();
    const sheets = sheetStore.getStore(services).getState();
    const stopped = selectIsFollowing(state) ? state.current : null;
    if (selectTopSheet(sheets)?.type === 'follow') sheets.closeSheet();
    state.stopFollowing();
    if (!stopped) return;
    const { showToast } = toastStore.getStore(services).getState();
    showToast({
      message: t('stopped', { name: stopped.session.name }),
      action: { label: t('undo'), onPress: () => state.resumeFollowing(stopped) },
    });
  };
}
