import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  NotificationPermission,
  NotificationService,
} from '@/lib/services/NotificationService';

const CHANNEL_ID = 'reminders';
/** Android 14 denies exact alarms by default, and expo-notifications then sets an inexact one. */
const ANDROID_14_API_LEVEL = 34;

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  // On Android 13, `granted` ignores the app's notification switch; `status` does not.
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

/** Creates or renames the Android channel. Does nothing on iOS. */
async function registerChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows its prompt only once the app has a channel.
      await registerChannel(channelName);
      return convertPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    async scheduleNotification({ id, title, body, deliveryTime, channelName }) {
      await registerChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliveryTime,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    onPress(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // Both platforms keep the last response until it is cleared, also one sent as an event.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // The event of a press that launched the app is sent before JavaScript listens.
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },

    needsExactAlarmAccess: () =>
      Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
    openExactAlarmSettings: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  };
}
