import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';

/** Returns `path` with evenly spaced positions added so that no step exceeds `maxStepM`. */
export function densifyPath(path: readonly LatLon[], maxStepM: number): LatLon[] {
  return path.flatMap((end, endIndex) => {
    if (endIndex === 0) return end;
    const start = path[endIndex - 1];
    const stepCount = Math.ceil(getDistanceM(start, end) / maxStepM);
    return Array.from({ length: stepCount }, (_, index) => ({
      lat: start.lat + ((end.lat - start.lat) * (index + 1)) / stepCount,
      lon: start.lon + ((end.lon - start.lon) * (index + 1)) / stepCount,
    }));
  });
}
