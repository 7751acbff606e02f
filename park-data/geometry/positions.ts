import type { Position } from 'geojson';
import type { LatLon } from '@/lib/geo/types';

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

export function toPosition({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

/** Formats `position` for a report or an error message, in the order of the curation files. */
export function formatLatLon({ lat, lon }: LatLon): string {
  return `[${lat.toFixed(5)}, ${lon.toFixed(5)}]`;
}
