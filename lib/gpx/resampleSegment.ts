import type { SlicedTask } from '@/lib/async/runInSlices';
import { getDistanceM } from '@/lib/geo/getDistanceM';

import type { GpxPoint } from './types';

/** Wider than GPS jitter under trees, and short enough to keep a trail's bends. */
const CLUSTER_RADIUS_M = 20;
/** Closer samples come from standing still, and would add distance that nobody walked. */
const MIN_SAMPLE_SPACING_M = 8;
/** Devices write values such as -32768 or 9999 for a missing elevation. */
const MAX_ABSOLUTE_ELEVATION_M = 1000;

/** Exactly 0 is also a placeholder: the park lies well above sea level. */
function isPlausibleElevation(ele: number | undefined): ele is number {
  return ele !== undefined && ele !== 0 && Math.abs(ele) < MAX_ABSOLUTE_ELEVATION_M;
}

function getCentroid(points: readonly GpxPoint[]): GpxPoint {
  let latSum = 0;
  let lonSum = 0;
  let eleSum = 0;
  let eleCount = 0;
  for (const { lat, lon, ele } of points) {
    latSum += lat;
    lonSum += lon;
    if (isPlausibleElevation(ele)) {
      eleSum += ele;
      eleCount++;
    }
  }
  const ele = eleCount > 0 ? eleSum / eleCount : undefined;
  return { lat: latSum / points.length, lon: lonSum / points.length, ele };
}

/** True if the point at `index` jumps away from a dense recording that continues without it. */
function isOutlier(points: readonly GpxPoint[], index: number): boolean {
  if (index < 2 || index >= points.length - 2) return false;
  return (
    getDistanceM(points[index - 1], points[index]) > 2 * CLUSTER_RADIUS_M &&
    getDistanceM(points[index - 1], points[index + 1]) < 2 * CLUSTER_RADIUS_M &&
    getDistanceM(points[index - 2], points[index - 1]) < CLUSTER_RADIUS_M &&
    getDistanceM(points[index + 1], points[index + 2]) < CLUSTER_RADIUS_M
  );
}

/** Averages a recording's jitter away. Both ends, and points that are far apart, stay in place. */
export function* resampleSegment(points: readonly GpxPoint[]): SlicedTask<GpxPoint[]> {
  const samples = [getCentroid([points[0]])];
  let cluster: GpxPoint[] = [];

  function closeCluster(): void {
    if (cluster.length === 0) return;
    const centroid = getCentroid(cluster);
    const spacingM = getDistanceM(samples[samples.length - 1], centroid);
    if (spacingM >= MIN_SAMPLE_SPACING_M) samples.push(centroid);
    cluster = [];
  }

  for (let index = 1; index < points.length - 1; index++) {
    if (cluster.length === 0 || getDistanceM(cluster[0], points[index]) > CLUSTER_RADIUS_M) {
      closeCluster();
      if (isOutlier(points, index)) continue;
    }
    cluster.push(points[index]);
    if (index % 100 === 0) yield index / points.length;
  }
  closeCluster();
  if (points.length > 1) samples.push(getCentroid([points[points.length - 1]]));
  return samples;
}
