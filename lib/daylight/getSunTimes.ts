import { getTimes } from 'suncalc';

import type { LatLon } from '@/lib/geo/types';

export const PARK_TIME_ZONE = 'Europe/Helsinki';

/** Haukkalampi. Sun times differ by under a minute across the park. */
const REFERENCE_POSITION: LatLon = { lat: 60.31, lon: 24.52 };
/** Close to solar noon in the park, so the instant is in the intended solar day. */
const NOON_UTC_HOUR = 10;

// Unlike a time zone library, a date format needs no Intl polyfill on Hermes.
const parkDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: PARK_TIME_ZONE,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

export interface SunTimes {
  sunrise: Date;
  sunset: Date;
}

/** Returns sunrise and sunset on the calendar day that `date` falls on in the park. */
export function getSunTimes(date: Date): SunTimes {
  const [month, day, year] = parkDateFormat.format(date).split('/').map(Number);
  const noon = new Date(Date.UTC(year, month - 1, day, NOON_UTC_HOUR));
  const { sunrise, sunset } = getTimes(noon, REFERENCE_POSITION.lat, REFERENCE_POSITION.lon);
  // suncalc returns null only inside the polar circles.
  if (!sunrise || !sunset) throw new Error(`No sunrise or sunset for date ${date.toISOString()}`);
  return { sunrise, sunset };
}
