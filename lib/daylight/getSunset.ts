import { getSunTimes } from './getSunTimes';

/** Returns sunset on the calendar day that `date` falls on in the park. */
export function getSunset(date: Date): Date {
  return getSunTimes(date).sunset;
}
