import type { EdgeSpan } from '@/lib/routing/types';

import type { LoopContext } from './createLoopContext';
import { findFeaturePoi } from './findFeaturePoi';
import { sumSpanTotals } from './getEdgeTotals';
import { getRepeatedDistanceM } from './getRepeatedDistanceM';
import {
  getLoopPenalty,
  MAX_REPEATED_FRACTION,
  MAX_ROAD_FRACTION,
  MAX_TIME_ERROR,
} from './loopPenalty';
import type { LoopCandidate } from './types';

/** Returns null if the closed walk `spans` does not meet the request or is restricted. */
export function evaluateLoop(context: LoopContext, spans: EdgeSpan[]): LoopCandidate | null {
  const { engine, request, edgeCosts, edgeTotals } = context;
  const { edges, edgeSurfaces } = engine.network;

  let cost = 0;
  let roadM = 0;
  for (const { edgeIndex, startOffsetM, endOffsetM } of spans) {
    if (edges[edgeIndex].isRestricted) return null;
    const spanLengthM = Math.abs(endOffsetM - startOffsetM);
    cost += (spanLengthM / edges[edgeIndex].lengthM) * edgeCosts[edgeIndex];
    if (edgeSurfaces[edgeIndex] === 'road') roadM += spanLengthM;
  }

  const { distanceM, minutes, areaM2 } = sumSpanTotals(edgeTotals, spans);
  if (roadM / distanceM > MAX_ROAD_FRACTION) return null;

  const timeError = Math.abs(minutes / request.movingMinutes - 1);
  if (timeError > MAX_TIME_ERROR) return null;

  const repeatedFraction = getRepeatedDistanceM(spans) / distanceM;
  if (repeatedFraction > MAX_REPEATED_FRACTION) return null;

  const featurePoi = request.feature === null ? null : findFeaturePoi(context, spans);
  if (request.feature !== null && featurePoi === null) return null;

  const penalty = getLoopPenalty({ distanceM, cost, areaM2, timeError, repeatedFraction });
  return { spans, distanceM, repeatedFraction, trail: null, featurePoi, penalty };
}
