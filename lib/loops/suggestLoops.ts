import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import type { ParkData } from '@/lib/park/types';
import { buildRoute } from '@/lib/routing/buildRoute';
import type { RoutingEngine } from '@/lib/routing/types';

import { completeLoops } from './completeLoops';
import { createLoopContext } from './createLoopContext';
import { findMarkedLoops } from './findMarkedLoops';
import { findOutboundPaths } from './findOutboundPaths';
import { getRepeatedDistanceM } from './getRepeatedDistanceM';
import { MAX_TIME_ERROR } from './loopPenalty';
import type { Loop, LoopCandidate, LoopRequest, LoopResult } from './types';

const MAX_LOOP_COUNT = 3;
/** Two loops are clearly different if they share at most half of the shorter one. */
const MAX_SHARED_FRACTION = 0.5;

function isClearlyDifferent(first: LoopCandidate, second: LoopCandidate): boolean {
  const firstRepeatedM = first.repeatedFraction * first.distanceM;
  const secondRepeatedM = second.repeatedFraction * second.distanceM;
  const sharedM =
    getRepeatedDistanceM([...first.spans, ...second.spans]) - firstRepeatedM - secondRepeatedM;
  return sharedM <= MAX_SHARED_FRACTION * Math.min(first.distanceM, second.distanceM);
}

function sortByPenalty<Candidate extends LoopCandidate>(candidates: Candidate[]): Candidate[] {
  return candidates.sort((first, second) => first.penalty - second.penalty);
}

/** Returns up to three clearly different loops, best first. The result is deterministic. */
export function suggestLoops(
  park: ParkData,
  engine: RoutingEngine,
  request: LoopRequest,
): LoopResult {
  const context = createLoopContext(park, engine, request);
  if (context === null) return { status: 'off_trail' };

  // Marked loops come first, so that one that fits is always offered.
  const candidates = [
    ...sortByPenalty(findMarkedLoops(context)),
    ...sortByPenalty(findOutboundPaths(context).flatMap((path) => completeLoops(context, path))),
  ];

  const selection: (LoopCandidate & Loop)[] = [];
  for (const candidate of candidates) {
    if (selection.length === MAX_LOOP_COUNT) break;
    if (!selection.every((selected) => isClearlyDifferent(selected, candidate))) continue;
    const route = buildRoute(engine.network, candidate.spans);
    // A candidate's time is approximate on its partial edges; that of its route is exact.
    const timeError = estimateMovingMinutes(route, request.paceKmh) / request.movingMinutes - 1;
    if (Math.abs(timeError) <= MAX_TIME_ERROR) selection.push({ ...candidate, route });
  }
  return selection.length > 0
    ? { status: 'ok', loops: sortByPenalty(selection) }
    : { status: 'no_loop' };
}
