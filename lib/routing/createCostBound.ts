import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';
import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';

import type { Network } from './types';

/** Keeps a planar distance below the true one, up to 150 km north or south of the goal. */
const PLANAR_SCALE = 0.95;

/** Returns a function that gives a lower bound of the cost from a node to `goal`. */
export function createCostBound(
  { nodeCoordinates }: Network,
  { lat: goalLat, lon: goalLon }: LatLon,
): (node: number) => number {
  const latScale = PLANAR_SCALE * METRES_PER_LAT_DEGREE;
  const lonScale = latScale * Math.cos(goalLat * RADIANS_PER_DEGREE);
  const { sqrt } = Math;
  return (node) => {
    const { lat, lon } = nodeCoordinates[node];
    const northM = (lat - goalLat) * latScale;
    const eastM = (lon - goalLon) * lonScale;
    return sqrt(northM * northM + eastM * eastM);
  };
}
