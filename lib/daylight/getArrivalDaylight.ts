import { millisecondsInMinute } from 'date-fns/constants';

import { getDurationWithBreaksMs } from './getLatestStart';
import { getSunTimes, type SunTimes } from './getSunTimes';

export type ArrivalDaylightStatus =
  | 'before_sunset'
  | 'near_sunset'
  | 'after_sunset_with_breaks'
  | 'after_sunset'
  | 'sun_has_set'
  | 'sun_not_risen';

/** A smaller margin, breaks included, is within the error of the estimate. */
const NEAR_SUNSET_MARGIN_MS = 30 * millisecondsInMinute;

export interface ArrivalDaylight extends SunTimes {
  status: ArrivalDaylightStatus;
  /** The arrival time without breaks. */
  arrival: Date;
}

/** Compares a walk of `movingMinutes` that starts at `now` with that day's daylight. */
export function getArrivalDaylight(movingMinutes: number, now: Date): ArrivalDaylight {
  const { sunrise, sunset } = getSunTimes(now);
  const arrival = new Date(now.getTime() + movingMinutes * millisecondsInMinute);
  const arrivalWithBreaks = new Date(now.getTime() + getDurationWithBreaksMs(movingMinutes));

  function getStatus(): ArrivalDaylightStatus {
    if (now >= sunset) return 'sun_has_set';
    if (arrival > sunset) return 'after_sunset';
    if (arrivalWithBreaks > sunset) return 'after_sunset_with_breaks';
    if (now < sunrise) return 'sun_not_risen';
    const marginMs = sunset.getTime() - arrivalWithBreaks.getTime();
    return marginMs < NEAR_SUNSET_MARGIN_MS ? 'near_sunset' : 'before_sunset';
  }

  return { status: getStatus(), arrival, sunrise, sunset };
}
