import { millisecondsInMinute } from 'date-fns/constants';

import { getSunset } from './getSunset';

/** Posted times in the park, which include breaks, are up to twice the moving time. */
const BREAK_ALLOWANCE_FACTOR = 2;

/** Advice is rounded down to this step, since the estimate is no more precise. */
const ADVICE_STEP_MS = 5 * millisecondsInMinute;

/** Returns how long a walk of `movingMinutes` may take with breaks. */
export function getDurationWithBreaksMs(movingMinutes: number): number {
  return movingMinutes * BREAK_ALLOWANCE_FACTOR * millisecondsInMinute;
}

/**
 * Returns the latest start from which a walk of `movingMinutes`, with breaks, ends by sunset on
 * the day of `date`. The result can be earlier than `date`, and earlier than sunrise.
 */
export function getLatestStart(movingMinutes: number, date: Date): Date {
  const latestStartMs = getSunset(date).getTime() - getDurationWithBreaksMs(movingMinutes);
  return new Date(Math.floor(latestStartMs / ADVICE_STEP_MS) * ADVICE_STEP_MS);
}
