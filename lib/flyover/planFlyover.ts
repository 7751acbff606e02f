import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import { getTurnDeg } from '@/lib/geo/getTurnDeg';
import { getCoordinateAtDistance, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { Coordinate, LatLon } from '@/lib/geo/types';

export interface FlyoverFrame {
  distanceM: number;
  /** The marker's position on the path. */
  position: LatLon;
  /** The camera's target, which cuts the path's small bends. */
  center: LatLon;
  bearingDeg: number;
}

/** The camera interpolates between frames natively, so JavaScript needs few of them. */
export const FRAME_INTERVAL_MS = 100;
/** At 30° a second, a hairpin turns the view without a jolt. */
export const MAX_TURN_PER_FRAME_DEG = 3;
/** 80 m a second shows a 4 km loop in 50 s. */
const STEP_M = 8;
/** A long trail speeds up to finish in two minutes. */
const MAX_FRAME_COUNT = 1200;
/** The camera looks along the chord from this far behind the marker to this far ahead. */
const LOOK_DISTANCE_M = 150;
const CENTER_SMOOTHING_M = 40;
/** The share of the remaining turn that one frame takes, which eases each turn out. */
const TURN_EASING = 0.12;

/** Returns the camera frames of a flight along `path`, from its first vertex to its last. */
export function planFlyover(path: readonly Coordinate[]): FlyoverFrame[] {
  const distancesM = getCumulativeDistancesM(path);
  const lengthM = distancesM[distancesM.length - 1];
  const stepCount = Math.min(Math.max(Math.ceil(lengthM / STEP_M), 1), MAX_FRAME_COUNT);
  const getPosition = (distanceM: number): LatLon =>
    getCoordinateAtDistance(path, distancesM, distanceM);

  const frames: FlyoverFrame[] = [];
  let bearingDeg = getBearingDeg(path[0], getPosition(LOOK_DISTANCE_M));
  for (let index = 0; index <= stepCount; index++) {
    const distanceM = lengthM * (index / stepCount);
    const chordBearingDeg = getBearingDeg(
      getPosition(distanceM - LOOK_DISTANCE_M),
      getPosition(distanceM + LOOK_DISTANCE_M),
    );
    const turnDeg = getTurnDeg(bearingDeg, chordBearingDeg) * TURN_EASING;
    const limitedTurnDeg = Math.min(
      Math.max(turnDeg, -MAX_TURN_PER_FRAME_DEG),
      MAX_TURN_PER_FRAME_DEG,
    );
    bearingDeg = (bearingDeg + limitedTurnDeg + 360) % 360;

    const behind = getPosition(distanceM - CENTER_SMOOTHING_M);
    const ahead = getPosition(distanceM + CENTER_SMOOTHING_M);
    const center = { lat: (behind.lat + ahead.lat) / 2, lon: (behind.lon + ahead.lon) / 2 };
    frames.push({ distanceM, position: getPosition(distanceM), center, bearingDeg });
  }
  return frames;
}
