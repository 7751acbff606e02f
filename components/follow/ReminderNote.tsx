import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useServices } from '@/lib/services/ServicesContext';
import { notificationStore } from '@/lib/stores/notificationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Says whether a notification will announce the turnaround time, and how to allow it. */
export function ReminderNote(): ReactElement | null {
  const { t } = useTranslation('follow');
  const { links } = useServices();
  const permission = useAppStore(notificationStore, (state) => state.permission);
  const hasSchedulingFailed = useAppStore(notificationStore, (state) => state.hasSchedulingFailed);
  const requestPermission = useAppStore(notificationStore, (state) => state.requestPermission);

  if (permission === null) return null;
  if (permission !== 'granted') {
    const action =
      permission === 'requestable'
        ? {
            label: t('reminder.allow'),
            onPress: () => void requestPermission(t('reminder.channelName')),
          }
        : { label: t('reminder.openSettings'), onPress: () => void links.openSystemSettings() };
    return (
      <Note
        icon="notifications-off-outline"
        tone="warning"
        text={t('reminder.off')}
        action={action}
      />
    );
  }
  return hasSchedulingFailed ? (
    <Note icon="notifications-off-outline" tone="warning" text={t('reminder.failed')} />
  ) : (
    <Note icon="notifications-outline" text={t('reminder.on')} />
  );
}
