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
  /** Presses a delivered notification. Without a listener, the next one receives the press. */
  pressNotification(id: string): void;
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

  const pressListeners = new Set<(id: string) => void>();
  let undeliveredPressId: string | null = null;

  function pressNotification(id: string): void {
    undeliveredPressId = pressListeners.size === 0 ? id : null;
    for (const listener of pressListeners) listener(id);
  }

  function getOtherNotifications(id: string): LocalNotification[] {
    return controls.getState().pendingNotifications.filter((pending) => pending.id !== id);
  }

  return {
    controls,
    pressNotification,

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

    onPress(listener) {
      pressListeners.add(listener);
      if (undeliveredPressId !== null) pressNotification(undeliveredPressId);
      return () => pressListeners.delete(listener);
    },

    needsExactAlarmAccess: () => controls.getState().needsExactAlarmAccess,

    async openExactAlarmSettings() {
      const { exactAlarmSettingsOpenCount } = controls.getState();
      controls.setState({ exactAlarmSettingsOpenCount: exactAlarmSettingsOpenCount + 1 });
    },
  };
}
