import { scaleProgress, type SlicedTask } from '@/lib/async/runInSlices';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { measurePath } from '@/lib/geo/measurePath';
import type { RoutingEngine } from '@/lib/routing/types';

import { estimateElevations } from './estimateElevations';
import { GpxError } from './GpxError';
import type { TrackContent, TrackPart } from './importedTrack';
import { MAX_TRACK_LENGTH_KM } from './limits';
import { matchSamples, type MatchedPart } from './matchSamples';
import { encodePath } from './pathEncoding';
import { resampleSegment } from './resampleSegment';
import { snapSamples } from './snapSamples';
import type { GpxPoint } from './types';

export type MatchedTrack = Omit<TrackContent, 'name' | 'waypoints' | 'omittedItemCount'>;

/** Runs `createTask` on each of `items`, which take equal shares of the progress. */
function* mapItems<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item) => SlicedTask<Result>,
): SlicedTask<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const endFraction = (index + 1) / items.length;
    results.push(yield* scaleProgress(createTask(item), index / items.length, endFraction));
    yield endFraction;
  }
  return results;
}

function assertLengthLimit(segments: readonly GpxPoint[][]): void {
  let lengthM = 0;
  for (const samples of segments) {
    for (let index = 1; index < samples.length; index++) {
      lengthM += getDistanceM(samples[index - 1], samples[index]);
      if (lengthM > MAX_TRACK_LENGTH_KM * 1000) {
        throw new GpxError('too_long', `The track is longer than ${MAX_TRACK_LENGTH_KM} km`);
      }
    }
  }
}

/** Sums the figures of `segments` and encodes their geometry. */
function* encodeSegments(segments: readonly MatchedPart[][]): SlicedTask<MatchedTrack> {
  const track: MatchedTrack = {
    segments: [],
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    isAscentIncomplete: false,
  };
  const defaultElevationM =
    segments.flat().find((part) => part.type === 'on_trail')?.geometry[0].ele ?? 0;

  function* encodePart(part: MatchedPart): SlicedTask<TrackPart> {
    const isOffTrail = part.type === 'off_trail';
    const geometry = isOffTrail
      ? yield* estimateElevations(part.samples, defaultElevationM)
      : part.geometry;
    if (isOffTrail && part.samples.every(({ point }) => point.ele === undefined)) {
      track.isAscentIncomplete = true;
    }
    const { distanceM, ascentM, descentM } = measurePath(geometry);
    track.distanceM += distanceM;
    track.ascentM += ascentM;
    track.descentM += descentM;
    yield 1;
    return { encodedPath: encodePath(geometry), isOffTrail, distanceM };
  }

  track.segments = yield* mapItems(segments, (parts) => mapItems(parts, encodePart));
  return track;
}

/**
 * Matches a track's segments to the network. On it, the geometry and the elevations are the park's,
 * so the figures are those of Measure. Gaps between segments count for nothing.
 */
export function* matchTrack(
  engine: RoutingEngine,
  segments: readonly GpxPoint[][],
): SlicedTask<MatchedTrack> {
  const sampled = yield* scaleProgress(mapItems(segments, resampleSegment), 0, 0.1);
  assertLengthLimit(sampled);
  const snapTask = mapItems(sampled, (samples) => snapSamples(engine, samples));
  const snapped = yield* scaleProgress(snapTask, 0.1, 0.5);
  const matchTask = mapItems(snapped, (samples) => matchSamples(engine, samples));
  const matched = yield* scaleProgress(matchTask, 0.5, 0.95);
  return yield* scaleProgress(encodeSegments(matched.filter((parts) => parts.length > 0)), 0.95, 1);
}
