/** A finer step would suggest more precision than a pace preset has. */
const ROUNDING_STEP_MINUTES = 5;

/** Rounds `minutes` to the step in which every time estimate is displayed. */
export function roundMinutes(minutes: number): number {
  return Math.round(minutes / ROUNDING_STEP_MINUTES) * ROUNDING_STEP_MINUTES;
}
