import { millisecondsInDay } from 'date-fns/constants';

import { getLatestStart } from './getLatestStart';
import { getSunTimes, type SunTimes } from './getSunTimes';

export interface StartAdvice extends SunTimes {
  /** `too_long` means that the walk, with breaks, does not fit between sunrise and sunset. */
  status: 'today' | 'tomorrow' | 'too_long';
  latestStart: Date;
}

/** Returns the next latest start for a walk of `movingMinutes`, with that day's sun times. */
export function getStartAdvice(movingMinutes: number, now: Date): StartAdvice {
  const today = getAdviceForDay(movingMinutes, now, 'today');
  if (today.status === 'too_long' || now <= today.latestStart) return today;
  // Sunrise is hours from midnight, so this is in the next day also across a clock change.
  const tomorrow = new Date(today.sunrise.getTime() + millisecondsInDay);
  return getAdviceForDay(movingMinutes, tomorrow, 'tomorrow');
}

function getAdviceForDay(
  movingMinutes: number,
  date: Date,
  day: 'today' | 'tomorrow',
): StartAdvice {
  const sunTimes = getSunTimes(date);
  const latestStart = getLatestStart(movingMinutes, date);
  return { ...sunTimes, latestStart, status: latestStart < sunTimes.sunrise ? 'too_long' : day };
}
