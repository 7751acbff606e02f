import { runInSlices, yieldToEventLoop, type SliceOptions } from '@/lib/async/runInSlices';
import type { RoutingEngine } from '@/lib/routing/types';
import { getUniqueName } from '@/lib/saved/savedName';

import type { TrackContent } from './importedTrack';
import { matchTrack } from './matchTrack';
import type { GpxFile } from './readGpxFile';
import type { GpxTrack } from './types';

/** Mail and messaging apps append an extension of their own to a type that they do not know. */
const GPX_EXTENSION = /\.gpx(\.\w+)?$/i;

/** Matches one of the tracks of `file`, or none for a file of waypoints, to the park's network. */
export async function importTrack(
  engine: RoutingEngine,
  file: GpxFile,
  track: GpxTrack | null,
  options?: SliceOptions,
): Promise<TrackContent> {
  // The last slice of reading `file` may have used up this frame.
  await yieldToEventLoop();
  const name = track?.name ?? (file.fileName.replace(GPX_EXTENSION, '').trim() || file.fileName);
  return {
    ...(await runInSlices(matchTrack(engine, track?.segments ?? []), options)),
    name: getUniqueName(name, new Set()),
    waypoints: file.waypoints.map(({ lat, lon, name }) => ({ lat, lon, name })),
    omittedItemCount: file.omittedItemCount,
  };
}
