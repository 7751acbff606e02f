import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateSettingsAction } from '@/components/location/useCreateSettingsAction';
import { Note } from '@/components/ui/Note';
import { useServices } from '@/lib/services/ServicesContext';
import { notificationStore } from '@/lib/stores/notificationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

const WARNING_PROPS = { icon: 'notifications-off-outline', tone: 'warning' } as const;

/** Says whether a notification will announce the turnaround time, and how to allow it. */
export function ReminderNote(): ReactElement | null {
  const { t } = useTranslation('follow');
  const { links, notifications } = useServices();
  const permission = useAppStore(notificationStore, (state) => state.permission);
  const hasSchedulingFailed = useAppStore(notificationStore, (state) => state.hasSchedulingFailed);
  const requestPermission = useAppStore(notificationStore, (state) => state.requestPermission);
  const createSettingsAction = useCreateSettingsAction();

  if (permission === null) return null;
  if (permission === 'requestable') {
    const onPress = (): void => void requestPermission(t('reminder.channelName'));
    const action = { label: t('reminder.allow'), onPress };
    return <Note {...WARNING_PROPS} text={t('reminder.off')} action={action} />;
  }
  if (permission === 'denied') {
    const action = createSettingsAction(() => links.openSystemSettings());
    return <Note {...WARNING_PROPS} text={t('reminder.off')} action={action} />;
  }
  if (hasSchedulingFailed) return <Note {...WARNING_PROPS} text={t('reminder.failed')} />;
  if (notifications.needsExactAlarmAccess()) {
    const action = createSettingsAction(() => notifications.openExactAlarmSettings());
    return <Note icon="notifications-outline" text={t('reminder.inexact')} action={action} />;
  }
  return <Note icon="notifications-outline" text={t('reminder.on')} />;
}
