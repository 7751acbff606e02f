import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Turnaround } from '@/lib/follow/getTurnaround';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useIsForeground } from '@/lib/stores/deviceStore';
import { notificationStore } from '@/lib/stores/notificationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export const TURNAROUND_NOTIFICATION_ID = 'turnaround';

/** iOS refuses a delivery time that has passed by the time the request reaches it. */
const MIN_LEAD_TIME_MS = 5000;

/** Keeps one notification scheduled for the turnaround time. One that is due is left to arrive. */
export function useTurnaroundReminder(turnaround: Turnaround | null): void {
  const { t } = useTranslation('follow');
  const { formatTime } = useFormatter();
  const isForeground = useIsForeground();
  const permission = useAppStore(notificationStore, (state) => state.permission);
  const refreshPermission = useAppStore(notificationStore, (state) => state.refreshPermission);
  const scheduleNotification = useAppStore(
    notificationStore,
    (state) => state.scheduleNotification,
  );

  // The hiker may have changed the permission in the system's settings.
  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  const deliveryTime = turnaround?.timeMs;
  const title = t('reminder.title');
  const body = turnaround && t('reminder.body', { sunset: formatTime(turnaround.sunsetMs) });
  const channelName = t('reminder.channelName');
  // `isForeground` schedules it again, since an alarm stays inexact after exact ones are allowed.
  useEffect(() => {
    if (permission !== 'granted' || deliveryTime === undefined || body === null) return;
    if (deliveryTime < Date.now() + MIN_LEAD_TIME_MS) return;
    scheduleNotification({
      id: TURNAROUND_NOTIFICATION_ID,
      title,
      body,
      deliveryTime,
      channelName,
    });
  }, [isForeground, permission, deliveryTime, title, body, channelName, scheduleNotification]);
}
