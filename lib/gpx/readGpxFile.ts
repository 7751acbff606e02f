import type { SliceOptions } from '@/lib/async/runInSlices';
import type { LatLon } from '@/lib/geo/types';
import { isFarFromPark } from '@/lib/location/isFarFromPark';
import type { PickedDocument } from '@/lib/services/DocumentService';

import { GpxError } from './GpxError';
import { assertFileSize, MAX_TRACK_COUNT, MAX_WAYPOINT_COUNT } from './limits';
import { parseGpx } from './parseGpx';
import type { GpxDocument, GpxTrack } from './types';

/** What a file has in the park. */
export interface GpxFile extends GpxDocument {
  fileName: string;
  omittedItemCount: number;
}

function isInPark(position: LatLon): boolean {
  return !isFarFromPark(position);
}

/** Devices write 0, 0 for a point without a fix. A segment of one point is not a line. */
function removeEmptyPoints({ name, segments }: GpxTrack): GpxTrack {
  return {
    name,
    segments: segments
      .map((points) => points.filter(({ lat, lon }) => lat !== 0 || lon !== 0))
      .filter((points) => points.length > 1),
  };
}

/** Reads and parses `document`, and keeps what touches the park. Rejects with a `GpxError`. */
export async function readGpxFile(
  document: PickedDocument,
  options?: SliceOptions,
): Promise<GpxFile> {
  assertFileSize(document.sizeBytes);
  const text = await document.readText().catch((error: unknown) => {
    throw new GpxError('unreadable', `Reading "${document.name}" failed: ${String(error)}`);
  });
  const parsed = await parseGpx(text, options);

  const lines = parsed.tracks.map(removeEmptyPoints).filter(({ segments }) => segments.length > 0);
  const itemCount = lines.length + parsed.waypoints.length;
  if (itemCount === 0) throw new GpxError('no_points', 'No track has two or more points');

  const tracks = lines.filter(({ segments }) => segments.some((points) => points.some(isInPark)));
  const waypoints = parsed.waypoints.filter(isInPark);
  const omittedItemCount = itemCount - tracks.length - waypoints.length;
  if (omittedItemCount === itemCount) {
    throw new GpxError('outside_park', 'No point of the file is inside MAP_BOUNDS');
  }
  if (tracks.length > MAX_TRACK_COUNT) {
    const message = `The file has ${tracks.length} tracks; the limit is ${MAX_TRACK_COUNT}`;
    throw new GpxError('too_many_tracks', message);
  }
  if (waypoints.length > MAX_WAYPOINT_COUNT) {
    const message = `The file has ${waypoints.length} waypoints; the limit is ${MAX_WAYPOINT_COUNT}`;
    throw new GpxError('too_many_waypoints', message);
  }
  return { fileName: document.name, tracks, waypoints, omittedItemCount };
}
