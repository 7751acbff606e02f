import type { Coordinate } from '@/lib/geo/types';
import type { RoutingEngine } from '@/lib/routing/types';

import type { TrackContent } from './importedTrack';
import { decodePath } from './pathEncoding';

export interface OffTrailPart {
  path: Coordinate[];
  /** The distance along the track at which the part begins. */
  startM: number;
  distanceM: number;
}

export interface TrackGeometry {
  segments: Coordinate[][];
  onTrailPaths: Coordinate[][];
  offTrailParts: OffTrailPart[];
}

export function decodeTrackGeometry(encodedSegments: TrackContent['segments']): TrackGeometry {
  const geometry: TrackGeometry = { segments: [], onTrailPaths: [], offTrailParts: [] };
  let startM = 0;
  for (const parts of encodedSegments) {
    const segment: Coordinate[] = [];
    for (const { encodedPath, isOffTrail, distanceM } of parts) {
      const path = decodePath(encodedPath);
      if (isOffTrail) geometry.offTrailParts.push({ path, startM, distanceM });
      else geometry.onTrailPaths.push(path);
      for (const point of segment.length === 0 ? path : path.slice(1)) segment.push(point);
      startM += distanceM;
    }
    geometry.segments.push(segment);
  }
  return geometry;
}

/** Returns one path to follow, with the gaps between `segments` bridged along trails if possible. */
export function joinSegments(
  engine: RoutingEngine,
  segments: readonly Coordinate[][],
): Coordinate[] {
  return segments.flatMap((segment, index) => {
    if (index === 0) return segment;
    const previousSegment = segments[index - 1];
    const bridge = engine.measureRoute(previousSegment[previousSegment.length - 1], segment[0]);
    return bridge.status === 'ok' ? bridge.geometry.concat(segment) : segment;
  });
}

/** False for a track that has elevations neither from its file nor from the park's trails. */
export function hasElevations(path: readonly Coordinate[]): boolean {
  return path.some(({ ele }) => ele !== 0);
}
