import { useEffect } from 'react';

import { useShowSheet } from '@/components/ui/useShowSheet';
import { useServices } from '@/lib/services/ServicesContext';
import { followStore, selectActiveWalk } from '@/lib/stores/followStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { TURNAROUND_NOTIFICATION_ID } from './useTurnaroundReminder';

/** Opens the Follow sheet when the turnaround notification is pressed during a walk. */
export function useReminderPress(): void {
  const services = useServices();
  const showSheet = useShowSheet();
  const isHydrated = useAppStore(followStore, (state) => state.isHydrated);

  useEffect(() => {
    // A press that launched the app is reported on subscribing, so the walk must load first.
    if (!isHydrated) return undefined;
    return services.notifications.onPress((id) => {
      const isFollowing = selectActiveWalk(followStore.getStore(services).getState()) !== null;
      if (id === TURNAROUND_NOTIFICATION_ID && isFollowing) showSheet({ type: 'follow' });
    });
  }, [isHydrated, services, showSheet]);
}
