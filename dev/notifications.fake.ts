import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '@/lib/services/NotificationService';

export interface FakeNotificationsState {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  shouldFailScheduling: boolean;
  needsExactAlarmAccess: boolean;
  exactAlarmSettingsOpenCount: number;
  pendingNotifications: LocalNotification[];
}

export interface FakeNotifications extends NotificationService {
  controls: StoreApi<FakeNotificationsState>;
}

export function createFakeNotifications(): FakeNotifications {
  const controls = createStore<FakeNotificationsState>(() => ({
    permission: 'requestable',
    promptAnswer: 'granted',
    shouldFailScheduling: false,
    needsExactAlarmAccess: false,
    exactAlarmSettingsOpenCount: 0,
    pendingNotifications: [],
  }));

  function getOtherNotifications(id: string): LocalNotification[] {
    return controls.getState().pendingNotifications.filter((pending) => pending.id !== id);
  }

  return {
    controls,

    getPermission: async () => controls.getState().permission,

    async requestPermission() {
      const { permission, promptAnswer } = controls.getState();
      if (permission === 'requestable') controls.setState({ permission: promptAnswer });
      return controls.getState().permission;
    },

    async scheduleNotification(notification) {
      if (controls.getState().shouldFailScheduling) {
        throw new Error('scheduleNotification failed: shouldFailScheduling is true');
      }
      // iOS rejects a trigger whose time interval is not positive.
      if (notification.deliveryTime <= Date.now()) {
        throw new RangeError(`deliveryTime ${notification.deliveryTime} is not in the future`);
      }
      controls.setState({
        pendingNotifications: [...getOtherNotifications(notification.id), notification],
      });
    },

    async cancelNotification(id) {
      controls.setState({ pendingNotifications: getOtherNotifications(id) });
    },

    needsExactAlarmAccess: () => controls.getState().needsExactAlarmAccess,

    async openExactAlarmSettings() {
      const { exactAlarmSettingsOpenCount } = controls.getState();
      controls.setState({ exactAlarmSettingsOpenCount: exactAlarmSettingsOpenCount + 1 });
    },
  };
}
