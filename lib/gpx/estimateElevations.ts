import type { SlicedTask } from '@/lib/async/runInSlices';
import { getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { Coordinate } from '@/lib/geo/types';

import type { SnappedSample } from './snapSamples';

/** Averages about eight samples, and keeps over 90% of a hill 500 m across. */
const SMOOTHING_RADIUS_M = 80;
/** What is left of the noise after smoothing stays inside this band. */
const DEAD_BAND_M = 1;

/** Fills gaps linearly, and repeats the nearest value at the ends. Null if all are gaps. */
function interpolateGaps(
  values: readonly (number | undefined)[],
  distancesM: readonly number[],
): number[] | null {
  const filledValues: number[] = [];
  for (const [index, value] of values.entries()) {
    if (value === undefined) continue;
    const knownIndex = filledValues.length - 1;
    const knownValue = filledValues[knownIndex] ?? value;
    const knownDistanceM = distancesM[knownIndex] ?? 0;
    const slope = (value - knownValue) / (distancesM[index] - knownDistanceM || 1);
    for (let gapIndex = knownIndex + 1; gapIndex < index; gapIndex++) {
      filledValues.push(knownValue + slope * (distancesM[gapIndex] - knownDistanceM));
    }
    filledValues.push(value);
  }
  if (filledValues.length === 0) return null;
  return values.map((_, index) => filledValues[Math.min(index, filledValues.length - 1)]);
}

/** Applies a triangular moving average and then a dead band. */
function* filterNoise(
  elevationsM: readonly number[],
  distancesM: readonly number[],
): SlicedTask<number[]> {
  const filteredM: number[] = [];
  let windowStartIndex = 0;
  for (const [index, distanceM] of distancesM.entries()) {
    while (distancesM[windowStartIndex] <= distanceM - SMOOTHING_RADIUS_M) windowStartIndex++;
    let weightedSumM = 0;
    let weightSum = 0;
    for (
      let other = windowStartIndex;
      distancesM[other] < distanceM + SMOOTHING_RADIUS_M;
      other++
    ) {
      const weight = SMOOTHING_RADIUS_M - Math.abs(distancesM[other] - distanceM);
      weightedSumM += elevationsM[other] * weight;
      weightSum += weight;
    }
    const averageM = weightedSumM / weightSum;
    const previousM = filteredM[index - 1] ?? averageM;
    filteredM.push(Math.min(Math.max(previousM, averageM - DEAD_BAND_M), averageM + DEAD_BAND_M));
    if (index % 100 === 0) yield index / distancesM.length;
  }
  return filteredM;
}

/**
 * Returns the geometry of an off-trail part. The file's elevations are filtered, and shifted to
 * meet the network at the part's ends. With neither, the part is level at `defaultElevationM`.
 */
export function* estimateElevations(
  samples: readonly SnappedSample[],
  defaultElevationM: number,
): SlicedTask<Coordinate[]> {
  const positions = samples.map(({ point, networkPoint }) => networkPoint?.coordinate ?? point);
  const distancesM = getCumulativeDistancesM(positions);
  const recordedM = interpolateGaps(
    samples.map(({ point }) => point.ele),
    distancesM,
  );
  const profileM = recordedM
    ? yield* filterNoise(recordedM, distancesM)
    : samples.map(() => defaultElevationM);
  const shiftsM = interpolateGaps(
    samples.map(({ networkPoint }, index) =>
      networkPoint ? networkPoint.coordinate.ele - profileM[index] : undefined,
    ),
    distancesM,
  );
  return positions.map(({ lat, lon }, index) => ({
    lat,
    lon,
    ele: profileM[index] + (shiftsM?.[index] ?? 0),
  }));
}
