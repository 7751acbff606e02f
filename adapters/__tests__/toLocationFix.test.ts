import type { LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '@/lib/location/types';

import { toLocationFix } from '../toLocationFix';

function convertReading(
  platform: 'ios' | 'android',
  overrides: Partial<LocationObjectCoords>,
): LocationFix {
  jest.replaceProperty(Platform, 'OS', platform);
  const coords = {
    latitude: 60.3075,
    longitude: 24.49917,
    altitude: 60,
    accuracy: 8,
    altitudeAccuracy: 5,
    heading: 90,
    speed: 1.2,
  };
  return toLocationFix({ coords: { ...coords, ...overrides }, timestamp: 1000 });
}

afterEach(() => jest.restoreAllMocks());

it('keeps every value of a complete iOS reading', () => {
  expect(convertReading('ios', {})).toEqual({
    lat: 60.3075,
    lon: 24.49917,
    accuracyM: 8,
    altitudeM: 60,
    courseDeg: 90,
    timestampMs: 1000,
  });
});

it('converts an Android altitude of 78.7 m above the ellipsoid to 60 m above sea level', () => {
  expect(convertReading('android', { altitude: 78.7 }).altitudeM).toBeCloseTo(60);
});

it('accepts an altitude from Android 7, which reports no vertical accuracy', () => {
  expect(
    convertReading('android', { altitude: 78.7, altitudeAccuracy: null }).altitudeM,
  ).toBeCloseTo(60);
});

it.each([
  ['android', { altitude: 0, altitudeAccuracy: 0 }],
  ['android', { altitude: null }],
  ['ios', { altitude: 0, altitudeAccuracy: -1 }],
  ['ios', { altitude: 12, altitudeAccuracy: -1 }],
] as const)('reports no altitude on %s for %j', (platform, overrides) => {
  expect(convertReading(platform, overrides).altitudeM).toBeNull();
});

it.each([
  ['android', { heading: 0, speed: 0 }],
  ['android', { heading: 0, speed: 1.2 }],
  ['ios', { heading: -1, speed: -1 }],
  ['ios', { heading: 200, speed: 0.1 }],
] as const)('reports no course on %s for %j', (platform, overrides) => {
  expect(convertReading(platform, overrides).courseDeg).toBeNull();
});

it('reports no accuracy when Android sends 0', () => {
  expect(convertReading('android', { accuracy: 0 }).accuracyM).toBeNull();
});
