import { getCoordinateAtDistance, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { Coordinate } from '@/lib/geo/types';

export type ProfileSample = { distanceM: number; lat: number; lon: number; ele: number };

export interface Profile {
  /** Evenly spaced from the start, and ending with the last vertex. */
  samples: ProfileSample[];
  sampleStepM: number;
  /** The spacing of distance labels; a multiple of `sampleStepM`. */
  tickStepM: number;
  lengthM: number;
  lowestM: number;
  highestM: number;
  /** The elevation range of the chart. */
  elevationDomain: [number, number];
}

const TICK_STEPS_M = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000, 100_000];
/** More labels than this collide on a 320-point screen. */
const MAX_TICK_COUNT = 5;
const SAMPLES_PER_TICK = 25;
/** A narrower range would draw level ground as hills. */
const MIN_ELEVATION_RANGE_M = 40;
const ELEVATION_STEP_M = 20;

/** Resamples `path` for the elevation chart. */
export function sampleProfile(path: readonly Coordinate[]): Profile {
  const distancesM = getCumulativeDistancesM(path);
  const lengthM = distancesM[distancesM.length - 1];
  const tickStepM = TICK_STEPS_M.find((stepM) => lengthM / stepM < MAX_TICK_COUNT) ?? lengthM;
  const sampleStepM = tickStepM / SAMPLES_PER_TICK;

  const samples: ProfileSample[] = [];
  for (let index = 0; index <= Math.ceil(lengthM / sampleStepM); index++) {
    const distanceM = Math.min((index * tickStepM) / SAMPLES_PER_TICK, lengthM);
    samples.push({ ...getCoordinateAtDistance(path, distancesM, distanceM), distanceM });
  }

  const lowestM = path.reduce((lowest, { ele }) => Math.min(lowest, ele), Infinity);
  const highestM = path.reduce((highest, { ele }) => Math.max(highest, ele), -Infinity);
  const domainStartM = Math.floor(lowestM / ELEVATION_STEP_M) * ELEVATION_STEP_M;
  const domainEndM = Math.max(
    Math.ceil(highestM / ELEVATION_STEP_M) * ELEVATION_STEP_M,
    domainStartM + MIN_ELEVATION_RANGE_M,
  );
  return {
    samples,
    sampleStepM,
    tickStepM,
    lengthM,
    lowestM,
    highestM,
    elevationDomain: [domainStartM, domainEndM],
  };
}
