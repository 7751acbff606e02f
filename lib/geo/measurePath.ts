import { getDistanceM } from './getDistanceM';
import type { Coordinate, PathMetrics } from './types';

/** Sums the length, ascent and descent of `path`. Elevations must already be smoothed. */
export function measurePath(path: readonly Coordinate[]): PathMetrics {
  const metrics: PathMetrics = { distanceM: 0, ascentM: 0, descentM: 0 };
  for (let index = 1; index < path.length; index++) {
    const elevationChangeM = path[index].ele - path[index - 1].ele;
    metrics.distanceM += getDistanceM(path[index - 1], path[index]);
    if (elevationChangeM > 0) metrics.ascentM += elevationChangeM;
    else metrics.descentM -= elevationChangeM;
  }
  return metrics;
}
