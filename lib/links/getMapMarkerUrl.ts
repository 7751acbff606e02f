import { formatDegrees } from '@/lib/geo/formatCoordinates';
import type { LatLon } from '@/lib/geo/types';

/** Returns the OpenStreetMap page with a marker at the position, to five decimals. */
export function getMapMarkerUrl({ lat, lon }: LatLon): string {
  return `https://www.openstreetmap.org/?mlat=${formatDegrees(lat)}&mlon=${formatDegrees(lon)}&zoom=16`;
}
