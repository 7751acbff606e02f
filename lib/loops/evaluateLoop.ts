import type { Poi } from '@/lib/park/types';
import type { EdgeSpan } from '@/lib/routing/types';

import type { LoopContext } from './createLoopContext';
import { sumSpanTotals } from './getEdgeTotals';
import { getRepeatedDistanceM } from './getRepeatedDistanceM';
import { getLoopPenalty, MAX_REPEATED_FRACTION, MAX_TIME_ERROR } from './loopPenalty';
import type { LoopCandidate } from './types';

function findFeaturePoi({ featurePoints }: LoopContext, spans: readonly EdgeSpan[]): Poi | null {
  for (const { edgeIndex, startOffsetM, endOffsetM } of spans) {
    const passed = featurePoints.find(
      ({ point }) =>
        point.edgeIndex === edgeIndex &&
        point.offsetM >= Math.min(startOffsetM, endOffsetM) &&
        point.offsetM <= Math.max(startOffsetM, endOffsetM),
    );
    if (passed) return passed.poi;
  }
  return null;
}

/** Returns null if the closed walk `spans` does not meet the request or is restricted. */
export function evaluateLoop(context: LoopContext, spans: EdgeSpan[]): LoopCandidate | null {
  const { engine, request, edgeCosts, edgeTotals } = context;
  const featurePoi = request.feature === null ? null : findFeaturePoi(context, spans);
  if (request.feature !== null && featurePoi === null) return null;

  let cost = 0;
  for (const { edgeIndex, startOffsetM, endOffsetM } of spans) {
    const edge = engine.network.edges[edgeIndex];
    if (edge.isRestricted) return null;
    cost += (Math.abs(endOffsetM - startOffsetM) / edge.lengthM) * edgeCosts[edgeIndex];
  }

  const { distanceM, minutes, areaM2 } = sumSpanTotals(edgeTotals, spans);
  const repeatedFraction = getRepeatedDistanceM(spans) / distanceM;
  if (repeatedFraction > MAX_REPEATED_FRACTION) return null;

  const timeError = Math.abs(minutes / request.movingMinutes - 1);
  if (timeError > MAX_TIME_ERROR) return null;

  const penalty = getLoopPenalty({ distanceM, cost, areaM2, timeError, repeatedFraction });
  return { spans, distanceM, repeatedFraction, trail: null, featurePoi, penalty };
}
