import { useTranslation } from 'react-i18next';

import { useRequestLocation } from '@/components/location/useRequestLocation';
import { useRequirePass } from '@/components/pass/useRequirePass';
import { useShowSheet } from '@/components/ui/useShowSheet';
import type { FollowRequest } from '@/lib/follow/followState';
import { useServices } from '@/lib/services/ServicesContext';
import { followStore, selectActiveWalk } from '@/lib/stores/followStore';
import { notificationStore } from '@/lib/stores/notificationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useShowStoppedToast } from './useShowStoppedToast';

/** Returns a function that starts to follow a path. Replacing another walk can be undone. */
export function useStartFollowing(): (request: FollowRequest) => void {
  const { t } = useTranslation('follow');
  const store = followStore.getStore(useServices());
  const showStoppedToast = useShowStoppedToast();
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
      const replacedState = selectActiveWalk(state);
      // Following the current trail again would forget the progress and where the walk began.
      const isSameTrail =
        request.trailId !== undefined && request.trailId === replacedState?.session.trailId;
      if (!isSameTrail) {
        state.startFollowing(request);
        if (replacedState) showStoppedToast(replacedState);
      }
      showSheet({ type: 'follow' });
      void requestPermissions();
    });
}
