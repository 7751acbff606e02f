import { reverseSpans } from '@/lib/routing/reverseSpans';
import type { EdgeSpan } from '@/lib/routing/types';

import type { LoopContext } from './createLoopContext';
import { evaluateLoop } from './evaluateLoop';
import { sumSpanTotals } from './getEdgeTotals';
import { growSearchTree } from './growSearchTree';
import { getLoopPenalty, MAX_TIME_ERROR } from './loopPenalty';
import type { LoopCandidate } from './types';

/** The way back retraces the outbound path only where the alternative is this much longer. */
const RETRACING_COST_FACTOR = 4;
/** Reaches the far end of a loop that is mostly on unmarked paths or partly retraced. */
const MAX_COST_PER_LEVEL_METRE = 1.75;
/** Bounds the time of a request. Where paths are this dense, nearer nodes close enough loops. */
const MAX_NODE_COUNT = 800;
/** Tracing a loop takes time in proportion to its edges, so only the most promising are traced. */
const MAX_TRACED_LOOP_COUNT = 6;
/** Penalties that agree this closely differ only by floating-point error. */
const PENALTY_TOLERANCE = 1e-9;

/**
 * Completes `outboundPath` into loops. One search from its end and one from the start, both
 * avoiding it, meet at every node in reach, and each such node closes one loop.
 */
export function completeLoops(context: LoopContext, outboundPath: EdgeSpan[]): LoopCandidate[] {
  const { request, edgeTotals, start } = context;
  const edgeCosts = context.edgeCosts.slice();
  let outboundCost = 0;
  for (const { edgeIndex, startOffsetM, endOffsetM } of outboundPath) {
    const fraction = Math.abs(endOffsetM - startOffsetM) / edgeTotals.distanceM[edgeIndex];
    outboundCost += fraction * edgeCosts[edgeIndex];
    if (fraction === 1) edgeCosts[edgeIndex] *= RETRACING_COST_FACTOR;
  }

  const { edgeIndex, endOffsetM: offsetM } = outboundPath[outboundPath.length - 1];
  const maxCost = context.levelDistanceM * MAX_COST_PER_LEVEL_METRE;
  const onward = growSearchTree(
    context,
    edgeCosts,
    { edgeIndex, offsetM },
    maxCost,
    MAX_NODE_COUNT,
  );
  const inbound = growSearchTree(context, edgeCosts, start, maxCost, MAX_NODE_COUNT);
  const outbound = sumSpanTotals(edgeTotals, outboundPath);

  const meetings: { node: number; penalty: number }[] = [];
  for (const node of onward.search.settledNodes) {
    const minutes =
      outbound.minutes + onward.nodeTotals.minutes[node] + inbound.nodeTotals.minutes[node];
    const timeError = Math.abs(minutes / request.movingMinutes - 1);
    if (timeError > MAX_TIME_ERROR) continue;
    // If both searches arrive by the same edge, the loop would turn back at this node.
    if (onward.search.parentEdges[node] === inbound.search.parentEdges[node]) continue;
    const penalty = getLoopPenalty({
      distanceM:
        outbound.distanceM + onward.nodeTotals.distanceM[node] + inbound.nodeTotals.distanceM[node],
      cost: outboundCost + onward.search.nodeCosts[node] + inbound.search.nodeCosts[node],
      areaM2: outbound.areaM2 + onward.nodeTotals.areaM2[node] - inbound.nodeTotals.areaM2[node],
      timeError,
      // The costs of these searches already include the retracing.
      repeatedFraction: 0,
    });
    meetings.push({ node, penalty });
  }

  return (
    meetings
      .sort((first, second) => first.penalty - second.penalty)
      // The nodes along one loop have the same penalty.
      .filter(
        ({ penalty }, index) =>
          index === 0 || penalty - meetings[index - 1].penalty > PENALTY_TOLERANCE,
      )
      .slice(0, MAX_TRACED_LOOP_COUNT)
      .map(({ node }) =>
        evaluateLoop(context, [
          ...outboundPath,
          ...onward.search.tracePath(node),
          ...reverseSpans(inbound.search.tracePath(node)),
        ]),
      )
      .filter((candidate) => candidate !== null)
  );
}
