import type { LatLon } from './types';

/** Five decimals resolve about a metre. */
const FRACTION_DIGITS = 5;

/** Formats decimal degrees with a decimal point in every language, as other apps parse them. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(FRACTION_DIGITS);
}

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}
