import { useTranslation } from 'react-i18next';

import { useRequestLocation } from '@/components/location/useRequestLocation';
import { useRequirePass } from '@/components/pass/useRequirePass';
import { useShowSheet } from '@/components/ui/useShowSheet';
import type { FollowRequest } from '@/lib/follow/followState';
import { useServices } from '@/lib/services/ServicesContext';
import { followStore, selectIsFollowing } from '@/lib/stores/followStore';
import { notificationStore } from '@/lib/stores/notificationStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns a function that starts to follow a path. Replacing another walk can be undone. */
export function useStartFollowing(): (request: FollowRequest) => void {
  const { t } = useTranslation('follow');
  const store = followStore.getStore(useServices());
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  const requirePass = useRequirePass();
  const requestLocation = useRequestLocation();
  const requestNotifications = useAppStore(notificationStore, (state) => state.requestPermission);
  const hasRequestedNotifications = useAppStore(
    notificationStore,
    (state) => state.hasRequestedPermission,
  );
  const showSheet = useShowSheet();

  // One system dialog at a time. Android would repeat a refused one for every walk.
  async function requestPermissions(): Promise<void> {
    await requestLocation();
    if (!hasRequestedNotifications) await requestNotifications(t('reminder.channelName'));
  }

  return (request) =>
    requirePass(() => {
      const state = store.getState();
      const replaced = selectIsFollowing(state) ? state.current : null;
      // Following the current trail again would forget the progress and where the walk began.
      const isSameTrail =
        request.trailId !== undefined && request.trailId === replaced?.session.trailId;
      if (!isSameTrail) state.startFollowing(request);
      if (!isSameTrail && replaced) {
        showToast({
          message: t('stopped', { name: replaced.session.name }),
          action: { label: t('undo'), onPress: () => state.resumeFollowing(replaced) },
        });
      }
      showSheet({ type: 'follow' });
      void requestPermissions();
    });
}
