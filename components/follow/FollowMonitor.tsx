import { useEffect, type ReactElement } from 'react';

import { useHasPass } from '@/components/pass/useHasPass';
import { WakeLock } from '@/components/ui/WakeLock';
import type { FollowState } from '@/lib/follow/followState';
import { useIsForeground } from '@/lib/stores/deviceStore';
import { followStore, selectActiveWalk } from '@/lib/stores/followStore';
import { locationStore } from '@/lib/stores/locationStore';
import { notificationStore } from '@/lib/stores/notificationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFollowAlerts } from './useFollowAlerts';
import { useFollowPosition } from './useFollowPosition';
import { useIsFarFromPark } from './useIsFarFromPark';
import { useReminderPress } from './useReminderPress';
import { useReturnPlanning } from './useReturnPlanning';
import { useTurnaround } from './useTurnaround';
import { TURNAROUND_NOTIFICATION_ID, useTurnaroundReminder } from './useTurnaroundReminder';

/** Follows the hiker on every screen. Mounted once, at the root. */
export function FollowMonitor(): ReactElement | null {
  const current = useAppStore(followStore, selectActiveWalk);
  const isHydrated = useAppStore(followStore, (state) => state.isHydrated);
  const cancelNotification = useAppStore(notificationStore, (state) => state.cancelNotification);
  const stopExpiredWalk = useAppStore(followStore, (state) => state.stopExpiredWalk);
  const isForeground = useIsForeground();
  const isFarFromPark = useIsFarFromPark();
  useReminderPress();

  useEffect(() => {
    if (isForeground) stopExpiredWalk();
  }, [isForeground, stopExpiredWalk]);

  // A reminder outlives the pass: a trial that ends in the forest must not take it away.
  const needsReminder = current !== null && !current.session.isReturn && !isFarFromPark;
  useEffect(() => {
    if (isHydrated && !needsReminder) cancelNotification(TURNAROUND_NOTIFICATION_ID);
  }, [isHydrated, needsReminder, cancelNotification]);

  return useHasPass() && current ? <SessionMonitor state={current} /> : null;
}

function SessionMonitor({ state }: { state: FollowState }): ReactElement | null {
  const addConsumer = useAppStore(locationStore, (store) => store.addConsumer);
  const recordFix = useAppStore(followStore, (store) => store.recordFix);
  const fix = useFollowPosition();
  const { startTimeMs, keepsScreenOn } = state.session;

  useFollowAlerts();
  useReturnPlanning(state);
  useTurnaroundReminder(useTurnaround(state));
  useEffect(() => addConsumer(), [addConsumer]);
  // `startTimeMs` hands the latest fix to a new session at once.
  useEffect(() => {
    if (fix) recordFix(fix);
  }, [fix, startTimeMs, recordFix]);

  return keepsScreenOn ? <WakeLock /> : null;
}
