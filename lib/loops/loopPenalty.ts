/** A loop's moving time is within this fraction of the requested time. */
export const MAX_TIME_ERROR = 0.15;
/** At most this fraction of a loop's length repeats ground already walked. */
export const MAX_REPEATED_FRACTION = 0.25;
/** With more of its length on roads than this, a loop is not a hike. */
export const MAX_ROAD_FRACTION = 1 / 3;

/** The weights are in units of the mean cost factor, which runs from 1 (marked) to 5 (road). */
const TIME_ERROR_WEIGHT = 2.5;
const REPEATED_FRACTION_WEIGHT = 5;
const ROUNDNESS_WEIGHT = 0.9;

export interface LoopQualities {
  distanceM: number;
  cost: number;
  /** The signed area that the loop encloses. */
  areaM2: number;
  /** The absolute difference from the requested time, as a fraction of it. */
  timeError: number;
  repeatedFraction: number;
}

/** Ranks a loop; lower is better. Roundness counts against thin loops and figures of eight. */
export function getLoopPenalty(qualities: LoopQualities): number {
  const { distanceM, cost, areaM2, timeError, repeatedFraction } = qualities;
  const roundness = (4 * Math.PI * Math.abs(areaM2)) / (distanceM * distanceM);
  return (
    cost / distanceM +
    TIME_ERROR_WEIGHT * timeError +
    REPEATED_FRACTION_WEIGHT * repeatedFraction -
    ROUNDNESS_WEIGHT * roundness
  );
}
