import Flatbush from 'flatbush';

import type { LatLon } from './types';

/** Returns a spatial index of the segments of `path`, which needs two or more vertices. */
export function indexPathSegments(path: readonly LatLon[]): Flatbush {
  const index = new Flatbush(path.length - 1);
  for (let segmentIndex = 0; segmentIndex < path.length - 1; segmentIndex++) {
    const start = path[segmentIndex];
    const end = path[segmentIndex + 1];
    index.add(
      Math.min(start.lon, end.lon),
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon),
      Math.max(start.lat, end.lat),
    );
  }
  index.finish();
  return index;
}
