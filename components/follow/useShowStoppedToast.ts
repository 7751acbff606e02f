import { useTranslation } from 'react-i18next';

import type { FollowState } from '@/lib/follow/followState';
import { followStore } from '@/lib/stores/followStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns a function that announces the end of `stoppedState` and offers to resume it. */
export function useShowStoppedToast(): (stoppedState: FollowState) => void {
  const { t } = useTranslation('follow');
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  const resumeFollowing = useAppStore(followStore, (state) => state.resumeFollowing);
  return (stoppedState) =>
    showToast({
      message: t('stopped', { name: stoppedState.session.name }),
      action: { label: t('undo'), onPress: () => resumeFollowing(stoppedState) },
    });
}
