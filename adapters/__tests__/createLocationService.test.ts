import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { createLocationService } from '../createLocationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const nativeModule = jest.mocked(Location);
const service = createLocationService();
const removeSubscription = jest.fn();

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function createReading(accuracy: number): Location.LocationObject {
  const coords = {
    latitude: 60.3,
    longitude: 24.5,
    altitude: 60,
    altitudeAccuracy: 5,
    heading: -1,
    speed: -1,
  };
  return { coords: { ...coords, accuracy }, timestamp: 1000 };
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
  nativeModule.watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
});

describe('access', () => {
  it.each([
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
    [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  ])('maps %j to %s', async (response, permission) => {
    nativeModule.getForegroundPermissionsAsync.mockResolvedValue(
      response as Location.LocationPermissionResponse,
    );
    nativeModule.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await service.getAccess()).toEqual({ permission, isServiceEnabled: false });
  });

  it('requests the foreground permission', async () => {
    await service.requestPermission();
    expect(nativeModule.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the location switch on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await service.openServiceSettings();
    platform.restore();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it("opens the app's settings on iOS", async () => {
    await service.openServiceSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('watchPosition', () => {
  it.each([
    ['normal', Location.Accuracy.Highest, 5000],
    ['power_saving', Location.Accuracy.High, 30_000],
  ] as const)('sets no distance filter in %s mode', (mode, accuracy, timeInterval) => {
    service.watchPosition(mode, jest.fn(), jest.fn());
    expect(nativeModule.watchPositionAsync.mock.calls[0][0]).toEqual({
      accuracy,
      timeInterval,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it.each([
    [8, 1],
    [-1, 0],
  ])('delivers a reading of accuracy %d %d times', (accuracy, expectedCount) => {
    const onFix = jest.fn();
    service.watchPosition('normal', onFix, jest.fn());
    nativeModule.watchPositionAsync.mock.calls[0][1](createReading(accuracy));
    expect(onFix).toHaveBeenCalledTimes(expectedCount);
  });

  it('removes a watch that is stopped before it has started', async () => {
    service.watchPosition('normal', jest.fn(), jest.fn())();
    await flushPromises();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it('reports a watch that cannot start', async () => {
    const onError = jest.fn();
    nativeModule.watchPositionAsync.mockRejectedValue(new Error('LocationUnauthorizedException'));
    service.watchPosition('normal', jest.fn(), onError);
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports an error of a running watch', () => {
    const onError = jest.fn();
    service.watchPosition('normal', jest.fn(), onError);
    nativeModule.watchPositionAsync.mock.calls[0][2]?.('LocationUnavailable');
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

it('reports only compass headings that refer to true north', () => {
  const onHeading = jest.fn();
  service.watchHeading(onHeading);
  const [emitHeading] = nativeModule.watchHeadingAsync.mock.calls[0];
  emitHeading({ trueHeading: -1, magHeading: 80, accuracy: 3 });
  emitHeading({ trueHeading: 90, magHeading: 80, accuracy: 3 });
  expect(onHeading.mock.calls).toEqual([[90]]);
});
