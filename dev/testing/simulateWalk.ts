import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';
import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import { getCoordinateAtDistance, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { Coordinate, LatLon } from '@/lib/geo/types';

const WALKING_SPEED_M_PER_S = 1.25;

export interface WalkOptions {
  seed?: number;
  intervalS?: number;
  /** The standard deviation of the error along each horizontal axis. */
  noiseM?: number;
  elevationNoiseM?: number;
  /** How long an error persists. At 0 the errors of consecutive fixes are independent. */
  correlationTimeS?: number;
  startTimeMs?: number;
}

export interface SimulatedFix extends Coordinate {
  accuracyM: number;
  timestampMs: number;
  /** How far along the path the hiker really is. */
  trueDistanceM: number;
}

/** Returns a seeded generator of standard normal numbers (Park-Miller and Box-Muller). */
function createGaussianGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 1) % modulus;
  const getUniform = (): number => (state = (state * 48271) % modulus) / modulus;
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

export function offsetPosition<Position extends LatLon>(
  position: Position,
  eastM: number,
  northM: number,
): Position {
  const metresPerLonDegree = METRES_PER_LAT_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  return {
    ...position,
    lat: position.lat + northM / METRES_PER_LAT_DEGREE,
    lon: position.lon + eastM / metresPerLonDegree,
  };
}

/** Returns a path through `[eastM, northM, ele]` offsets from a point in the park. */
export function createLocalPath(
  offsets: readonly (readonly [number, number, number?])[],
): Coordinate[] {
  return offsets.map(([eastM, northM, ele = 50]) =>
    offsetPosition({ lat: 60.3, lon: 24.5, ele }, eastM, northM),
  );
}

/** Returns the fixes of a walk along the whole of `path`. */
export function simulateWalk(
  path: readonly Coordinate[],
  options: WalkOptions = {},
): SimulatedFix[] {
  const {
    seed = 1,
    intervalS = 10,
    noiseM = 0,
    elevationNoiseM = 0,
    correlationTimeS = 0,
    startTimeMs = 0,
  } = options;
  const getGaussian = createGaussianGenerator(seed);
  const distancesM = getCumulativeDistancesM(path);
  const lengthM = distancesM[path.length - 1];
  const stepM = WALKING_SPEED_M_PER_S * intervalS;
  const persistence = Math.exp(-intervalS / correlationTimeS);
  let errors = [getGaussian(), getGaussian(), getGaussian()];

  return Array.from({ length: Math.ceil(lengthM / stepM) + 1 }, (_, index) => {
    errors = errors.map(
      (error) => error * persistence + getGaussian() * Math.sqrt(1 - persistence ** 2),
    );
    const trueDistanceM = Math.min(index * stepM, lengthM);
    const point = getCoordinateAtDistance(path, distancesM, trueDistanceM);
    return {
      ...offsetPosition(point, errors[0] * noiseM, errors[1] * noiseM),
      ele: point.ele + errors[2] * elevationNoiseM,
      accuracyM: Math.max(noiseM, 5),
      timestampMs: startTimeMs + index * intervalS * 1000,
      trueDistanceM,
    };
  });
}
