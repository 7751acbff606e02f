import type { SlicedTask } from '@/lib/async/runInSlices';
import type { NetworkPoint, RoutingEngine } from '@/lib/routing/types';

import type { GpxPoint } from './types';

/** A sample this close to the network is on it, within GPS and mapping error. */
const MAX_ON_TRAIL_OFFSET_M = 25;
/** An excursion that never gets this far from the network is GPS drift. */
const MIN_EXCURSION_OFFSET_M = 40;

export interface SnappedSample {
  point: GpxPoint;
  /** Null for a sample that is off the network. */
  networkPoint: NetworkPoint | null;
}

/** Snaps each sample to the network, and drops those that only drift away from it. */
export function* snapSamples(
  engine: RoutingEngine,
  samples: readonly GpxPoint[],
): SlicedTask<SnappedSample[]> {
  const snappedSamples: SnappedSample[] = [];
  let excursionStartIndex = 0;
  let excursionOffsetM = 0;

  for (const [index, point] of samples.entries()) {
    const networkPoint = engine.snapToNetwork(point);
    const offsetM = networkPoint?.snapDistanceM ?? Infinity;
    if (offsetM > MAX_ON_TRAIL_OFFSET_M) {
      excursionOffsetM = Math.max(excursionOffsetM, offsetM);
      snappedSamples.push({ point, networkPoint: null });
    } else {
      const isDrift = excursionStartIndex > 0 && excursionOffsetM < MIN_EXCURSION_OFFSET_M;
      if (isDrift) snappedSamples.length = excursionStartIndex;
      snappedSamples.push({ point, networkPoint });
      excursionStartIndex = snappedSamples.length;
      excursionOffsetM = 0;
    }
    yield index / samples.length;
  }
  return snappedSamples;
}
