import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '@/lib/location/types';

/** The geoid's height above the WGS84 ellipsoid at Nuuksio. */
const GEOID_HEIGHT_M = 18.7;
/** Below this speed the course is mostly position noise. */
const MIN_COURSE_SPEED_MPS = 0.5;

type NativeCoordinates = LocationObject['coords'];

/** Converts a native reading. For a missing value iOS reports a negative number and Android 0. */
export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    altitudeM: getAltitudeM(coords),
    courseDeg: getCourseDeg(coords),
    timestampMs: timestamp,
  };
}

function getAltitudeM({ altitude, altitudeAccuracy }: NativeCoordinates): number | null {
  if (altitude === null || altitude === 0) return null;
  if (altitudeAccuracy !== null && altitudeAccuracy < 0) return null;
  // Before expo-location 59, Android's altitude is above the ellipsoid, not above sea level.
  return Platform.OS === 'android' ? altitude - GEOID_HEIGHT_M : altitude;
}

function getCourseDeg({ heading, speed }: NativeCoordinates): number | null {
  const isMoving = speed !== null && speed >= MIN_COURSE_SPEED_MPS;
  return isMoving && heading !== null && heading > 0 ? heading : null;
}
