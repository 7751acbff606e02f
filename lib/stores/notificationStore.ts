import type { LocalNotification, NotificationPermission } from '@/lib/services/NotificationService';

import { defineStore } from './defineStore';

interface NotificationState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** True if the system refused the last notification despite the permission. */
  hasSchedulingFailed: boolean;
  /** True once this launch has asked. */
  hasRequestedPermission: boolean;
  refreshPermission(): Promise<void>;
  requestPermission(channelName: string): Promise<void>;
  scheduleNotification(notification: LocalNotification): void;
  cancelNotification(id: string): void;
}

export const notificationStore = defineStore<NotificationState>((set, _get, { notifications }) => {
  // The native calls can finish out of order, which would leave a cancelled notification pending.
  let queue = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): void {
    queue = queue.then(operation).then(
      () => set({ hasSchedulingFailed: false }),
      () => set({ hasSchedulingFailed: true }),
    );
  }

  async function updatePermission(answer: Promise<NotificationPermission>): Promise<void> {
    set({ permission: await answer.catch(() => 'denied' as const) });
  }

  return {
    permission: null,
    hasSchedulingFailed: false,
    hasRequestedPermission: false,
    refreshPermission: () => updatePermission(notifications.getPermission()),
    requestPermission(channelName) {
      set({ hasRequestedPermission: true });
      return updatePermission(notifications.requestPermission(channelName));
    },
    scheduleNotification: (notification) =>
      enqueueOperation(() => notifications.scheduleNotification(notification)),
    cancelNotification: (id) => enqueueOperation(() => notifications.cancelNotification(id)),
  };
});

export function selectIsUnableToNotify({
  permission,
  hasSchedulingFailed,
}: NotificationState): boolean {
  return permission === 'granted' ? hasSchedulingFailed : permission !== null;
}
