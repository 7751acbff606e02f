import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from '../createNotificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const mocked = jest.mocked(Notifications);
const notifications = createNotificationService();

function createResponse(status: string, granted: boolean, canAskAgain: boolean) {
  return {
    status,
    granted,
    canAskAgain,
    expires: 'never',
  } as Notifications.NotificationPermissionsStatus;
}

test.each([
  ['granted', createResponse('granted', true, true), 'granted'],
  ['not yet asked on iOS', createResponse('undetermined', false, true), 'requestable'],
  ['not yet asked on Android 13', createResponse('denied', false, true), 'requestable'],
  ['refused', createResponse('denied', false, false), 'denied'],
  ['granted but switched off on Android 13', createResponse('denied', true, true), 'denied'],
])('a permission that is %s', async (_, response, expected) => {
  mocked.getPermissionsAsync.mockResolvedValue(response);
  await expect(notifications.getPermission()).resolves.toBe(expected);
});

test('the channel exists before the permission prompt', async () => {
  mocked.requestPermissionsAsync.mockResolvedValue(createResponse('granted', true, true));
  await notifications.requestPermission('Reminders');
  expect(mocked.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    mocked.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('a notification is scheduled by date, under its id and on the channel', async () => {
  await notifications.scheduleNotification({
    id: 'a',
    title: 'T',
    body: 'B',
    deliveryTime: 5000,
    channelName: 'Reminders',
  });
  const [channelId] = mocked.setNotificationChannelAsync.mock.lastCall!;
  expect(mocked.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'T', body: 'B', sound: true },
    trigger: { type: 'date', date: 5000, channelId },
  });
});

test('a notification is cancelled by its id', async () => {
  await notifications.cancelNotification('a');
  expect(mocked.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
});

test('a notification that is due while the app is open is shown', async () => {
  const [handler] = mocked.setNotificationHandler.mock.lastCall!;
  await expect(
    handler!.handleNotification({} as Notifications.Notification),
  ).resolves.toMatchObject({ shouldShowBanner: true });
});

test.each([
  ['android', 33, false],
  ['android', 34, true],
  ['ios', '34', false],
] as const)('whether %s %s needs exact alarm access', (system, version, expected) => {
  const replacedSystem = jest.replaceProperty(Platform, 'OS', system);
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const needsAccess = notifications.needsExactAlarmAccess();
  replacedSystem.restore();
  versionSpy.mockRestore();
  expect(needsAccess).toBe(expected);
});

describe('onPress', () => {
  const responseListeners = new Set<(response: Notifications.NotificationResponse) => void>();
  const listener = jest.fn();

  /** Does what both native emitters do: keeps the response, then sends it as an event. */
  function emitResponse(identifier: string): void {
    const response = {
      notification: { request: { identifier } },
    } as Notifications.NotificationResponse;
    mocked.getLastNotificationResponse.mockReturnValue(response);
    for (const responseListener of responseListeners) responseListener(response);
  }

  beforeEach(() => {
    responseListeners.clear();
    listener.mockClear();
    mocked.getLastNotificationResponse.mockReturnValue(null);
    mocked.clearLastNotificationResponse.mockImplementation(() => {
      mocked.getLastNotificationResponse.mockReturnValue(null);
    });
    mocked.addNotificationResponseReceivedListener.mockImplementation((responseListener) => {
      responseListeners.add(responseListener);
      return { remove: () => responseListeners.delete(responseListener) };
    });
  });

  test('reports each press of the same id', () => {
    notifications.onPress(listener);
    emitResponse('a');
    emitResponse('a');
    expect(listener.mock.calls).toEqual([['a'], ['a']]);
  });

  test('reports the press that launched the app', () => {
    emitResponse('a');
    notifications.onPress(listener);
    expect(listener.mock.calls).toEqual([['a']]);
  });

  test('does not repeat a reported press to a later listener', () => {
    notifications.onPress(jest.fn());
    emitResponse('a');
    notifications.onPress(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const unsubscribe = notifications.onPress(listener);
    unsubscribe();
    emitResponse('a');
    expect(listener).not.toHaveBeenCalled();
  });
});
