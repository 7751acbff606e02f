import { getLatestStart } from './getLatestStart';
import { getSunTimes, type SunTimes } from './getSunTimes';

/** Added to a sunrise, which is hours from midnight, this is in the next day across a clock change. */
const MS_PER_DAY = 24 * 60 * 60_000;

export interface StartAdvice extends SunTimes {
  /** `too_long` means that the walk, with breaks, does not fit between sunrise and sunset. */
  status: 'today' | 'tomorrow' | 'too_long';
  latestStart: Date;
}

/** Returns the next latest start for a walk of `movingMinutes`, with that day's sun times. */
export function getStartAdvice(movingMinutes: number, now: Date): StartAdvice {
  const today = getAdviceForDay(movingMinutes, now, 'today');
  if (today.status === 'too_long' || now <= today.latestStart) return today;
  return getAdviceForDay(movingMinutes, new Date(today.sunrise.getTime() + MS_PER_DAY), 'tomorrow');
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
