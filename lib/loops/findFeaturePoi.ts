import type { Poi } from '@/lib/park/types';
import type { EdgeSpan } from '@/lib/routing/types';

import type { LoopContext } from './createLoopContext';

/** Returns the first POI with the requested feature that lies on `spans` or on a spur from them. */
export function findFeaturePoi(context: LoopContext, spans: readonly EdgeSpan[]): Poi | null {
  const { edgeFromNodes, edgeToNodes, edgeLengthsM } = context.engine.network;
  for (const { edgeIndex, startOffsetM, endOffsetM } of spans) {
    const lowOffsetM = Math.min(startOffsetM, endOffsetM);
    const highOffsetM = Math.max(startOffsetM, endOffsetM);
    const match = context.featurePoints.find(
      ({ point, nearbyNodes }) =>
        (point.edgeIndex === edgeIndex &&
          point.offsetM >= lowOffsetM &&
          point.offsetM <= highOffsetM) ||
        (lowOffsetM === 0 && nearbyNodes.has(edgeFromNodes[edgeIndex])) ||
        (highOffsetM === edgeLengthsM[edgeIndex] && nearbyNodes.has(edgeToNodes[edgeIndex])),
    );
    if (match) return match.poi;
  }
  return null;
}
