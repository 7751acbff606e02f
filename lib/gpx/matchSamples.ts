import type { SlicedTask } from '@/lib/async/runInSlices';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { projectOntoPath } from '@/lib/geo/projectOntoPath';
import type { Coordinate } from '@/lib/geo/types';
import type { NetworkPoint, RoutingEngine } from '@/lib/routing/types';

import type { SnappedSample } from './snapSamples';

/** Bounds the work of one step. At the usual sample spacing it is about 600 m. */
const MAX_SPAN_SAMPLE_COUNT = 30;
/** A route that is longer than this, relative to the samples' own line, is not the one they took. */
const MAX_DETOUR_FACTOR = 1.6;
const DETOUR_ALLOWANCE_M = 20;
/** Resampling moves even an exact track this far from its bends. */
const BASE_TOLERANCE_M = 4;
/** Four times the median offset from the network is about 2.7 standard deviations of the noise. */
const TOLERANCE_PER_MEDIAN_OFFSET = 4;
/** A shorter step with no route is GPS error between neighbouring paths, not a way off the trails. */
const MIN_OFF_TRAIL_STEP_M = 50;

/** Consecutive parts share their end point. */
export type MatchedPart =
  { type: 'on_trail'; geometry: Coordinate[] } | { type: 'off_trail'; samples: SnappedSample[] };

type OnTrailSample = SnappedSample & { networkPoint: NetworkPoint };
type SpanMatch = { geometry: Coordinate[] | null } | { splitIndex: number };

function isOnTrail(sample: SnappedSample): sample is OnTrailSample {
  return sample.networkPoint !== null;
}

/** Returns how much farther than from the network a sample may lie from its route. */
function getToleranceM(samples: readonly SnappedSample[]): number {
  const offsetsM = Float64Array.from(
    samples.filter(isOnTrail).map(({ networkPoint }) => networkPoint.snapDistanceM),
  ).sort();
  return BASE_TOLERANCE_M + TOLERANCE_PER_MEDIAN_OFFSET * (offsetsM[offsetsM.length >> 1] ?? 0);
}

/** Returns the index of the inner sample that `geometry` misses most, or null if it misses none. */
function findWorstSampleIndex(
  span: readonly OnTrailSample[],
  geometry: readonly Coordinate[],
  toleranceM: number,
): number | null {
  let worstIndex: number | null = null;
  let worstExcessM = toleranceM;
  // Each sample is compared with the rest of the route only, so that walking back is a miss.
  let segmentIndex = 0;
  for (let index = 1; index < span.length - 1; index++) {
    const { point, networkPoint } = span[index];
    const projection = projectOntoPath(point, geometry, segmentIndex, geometry.length - 1);
    const excessM = projection.distanceM - networkPoint.snapDistanceM;
    if (excessM > worstExcessM) {
      worstExcessM = excessM;
      worstIndex = index;
    }
    segmentIndex = projection.segmentIndex;
  }
  return worstIndex;
}

/** Accepts the shortest route between the ends of `span` if it explains every sample. */
function matchSpan(
  engine: RoutingEngine,
  span: readonly OnTrailSample[],
  toleranceM: number,
): SpanMatch {
  const start = span[0].networkPoint.coordinate;
  const end = span[span.length - 1].networkPoint.coordinate;
  const route = engine.measureRoute(start, end);
  if (route.status === 'ok') {
    const worstIndex = findWorstSampleIndex(span, route.geometry, toleranceM);
    if (worstIndex !== null) return { splitIndex: worstIndex };
    const sampledLengthM = span
      .slice(1)
      .reduce((sumM, { point }, index) => sumM + getDistanceM(span[index].point, point), 0);
    const maxLengthM = sampledLengthM * MAX_DETOUR_FACTOR + DETOUR_ALLOWANCE_M;
    if (route.distanceM <= maxLengthM) return { geometry: route.geometry };
  }
  if (span.length > 2) return { splitIndex: span.length >> 1 };
  return { geometry: getDistanceM(start, end) < MIN_OFF_TRAIL_STEP_M ? [start, end] : null };
}

function appendPart(parts: MatchedPart[], part: MatchedPart): void {
  const lastPart: MatchedPart | undefined = parts[parts.length - 1];
  if (lastPart?.type === 'on_trail' && part.type === 'on_trail') {
    lastPart.geometry.push(...part.geometry.slice(1));
  } else if (lastPart?.type === 'off_trail' && part.type === 'off_trail') {
    lastPart.samples.push(...part.samples.slice(1));
  } else {
    parts.push(part);
  }
}

/**
 * Replaces the samples that lie on the network with the network's own geometry. As in the
 * Douglas-Peucker algorithm, a span that its route does not explain is split at its worst sample.
 */
export function* matchSamples(
  engine: RoutingEngine,
  samples: readonly SnappedSample[],
): SlicedTask<MatchedPart[]> {
  const toleranceM = getToleranceM(samples);
  const parts: MatchedPart[] = [];
  let startIndex = 0;
  let maxSampleCount = MAX_SPAN_SAMPLE_COUNT;

  while (startIndex < samples.length - 1) {
    const span: OnTrailSample[] = [];
    for (const sample of samples.slice(startIndex, startIndex + maxSampleCount)) {
      if (!isOnTrail(sample)) break;
      span.push(sample);
    }
    const match = span.length < 2 ? { geometry: null } : matchSpan(engine, span, toleranceM);
    if ('splitIndex' in match) {
      maxSampleCount = match.splitIndex + 1;
    } else if (match.geometry) {
      appendPart(parts, { type: 'on_trail', geometry: match.geometry });
      startIndex += span.length - 1;
      maxSampleCount = MAX_SPAN_SAMPLE_COUNT;
    } else {
      appendPart(parts, { type: 'off_trail', samples: samples.slice(startIndex, startIndex + 2) });
      startIndex++;
      maxSampleCount = MAX_SPAN_SAMPLE_COUNT;
    }
    yield startIndex / samples.length;
  }
  return parts;
}
