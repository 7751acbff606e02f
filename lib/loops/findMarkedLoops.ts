import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { interpolateCoordinate } from '@/lib/geo/interpolateCoordinate';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { Trail } from '@/lib/park/types';
import { DijkstraSearch } from '@/lib/routing/DijkstraSearch';
import { reverseSpans } from '@/lib/routing/reverseSpans';
import type { EdgeSpan, RoutingEngine } from '@/lib/routing/types';

import type { LoopContext } from './createLoopContext';
import { evaluateLoop } from './evaluateLoop';
import { MAX_REPEATED_FRACTION, MAX_TIME_ERROR } from './loopPenalty';
import type { LoopCandidate } from './types';

/** Following one marking all the way is worth more than a slightly rounder or better timed loop. */
const MARKED_LOOP_BONUS = 0.8;

/** Returns the edges of `trail` in walking order. A trail consists of whole edges. */
function getTrailSpans({ network, snapToNetwork }: RoutingEngine, { geometry }: Trail): EdgeSpan[] {
  const spans: EdgeSpan[] = [];
  for (let vertexIndex = 0; vertexIndex < geometry.length - 1;) {
    const secondVertex = geometry[vertexIndex + 1];
    const midpoint = interpolateCoordinate(geometry[vertexIndex], secondVertex, 0.5);
    const { edge, edgeIndex } = snapToNetwork(midpoint)!;
    const [startIndex, endIndex] = edge.coords;
    const isForward =
      getDistanceM(network.coordinates[startIndex], geometry[vertexIndex]) === 0 &&
      getDistanceM(network.coordinates[startIndex + 1], secondVertex) === 0;
    const span = { edgeIndex, startOffsetM: 0, endOffsetM: edge.lengthM };
    spans.push(isForward ? span : reverseSpans([span])[0]);
    vertexIndex += endIndex - startIndex;
  }
  return spans;
}

/** Returns the walk from the start to the loop `trailSpans`, once around it, and back. */
function walkAroundLoop(
  { start }: LoopContext,
  search: DijkstraSearch,
  trailSpans: EdgeSpan[],
  maxApproachM: number,
): EdgeSpan[] | null {
  const entries = trailSpans.map(({ edgeIndex, startOffsetM }) =>
    edgeIndex === start.edgeIndex ? start : { edgeIndex, offsetM: startOffsetM },
  );
  const approachesM = entries.map((entry) => search.findCost(entry, maxApproachM));
  const entryIndex = approachesM.indexOf(Math.min(...approachesM));
  if (approachesM[entryIndex] === Infinity) return null;

  const entry = entries[entryIndex];
  const approach = search.findPath(entry)!;
  return [
    ...approach,
    { ...trailSpans[entryIndex], startOffsetM: entry.offsetM },
    ...trailSpans.slice(entryIndex + 1),
    ...trailSpans.slice(0, entryIndex),
    { ...trailSpans[entryIndex], endOffsetM: entry.offsetM },
    ...reverseSpans(approach),
  ];
}

/** Returns the marked loop trails near the start, each with the way to it and back. */
export function findMarkedLoops(context: LoopContext): LoopCandidate[] {
  const { park, engine, request, start, levelDistanceM } = context;
  const search = new DijkstraSearch(engine.network, engine.network.edgeLengthsM, start);
  const maxApproachM = levelDistanceM * MAX_REPEATED_FRACTION;

  function canFit(trail: Trail): boolean {
    const metrics = { distanceM: trail.lengthM, ascentM: trail.ascentM };
    const timeFraction = estimateMovingMinutes(metrics, request.paceKmh) / request.movingMinutes;
    // The approach, walked twice, may not make up most of the walk.
    if (timeFraction < 1 / 2 || timeFraction > 1 + MAX_TIME_ERROR) return false;
    return getDistanceM(start.coordinate, trail.geometry[0]) < maxApproachM + trail.lengthM / 2;
  }

  return park.trails
    .filter((trail) => trail.isLoop && isMarkedTrail(trail) && canFit(trail))
    .flatMap((trail) => {
      const spans = walkAroundLoop(context, search, getTrailSpans(engine, trail), maxApproachM);
      const candidate = spans && evaluateLoop(context, spans);
      return candidate
        ? [{ ...candidate, trail, penalty: candidate.penalty - MARKED_LOOP_BONUS }]
        : [];
    });
}
