import type { LatLon } from '@/lib/geo/types';

/** Formats `position` for a report or an error message, in the order of the curation files. */
export function formatLatLon({ lat, lon }: LatLon): string {
  return `[${lat.toFixed(5)}, ${lon.toFixed(5)}]`;
}
