import { getMetresPerPoint } from './mercator';
import { PARK_CENTER } from './parkBounds';

export const MAX_SCALE_BAR_WIDTH = 96;

/**
 * Returns the longest round distance (1, 2 or 5 times a power of ten) that fits the bar, and its
 * width in points. The scale varies by 0.3% across the map, so one latitude serves.
 */
export function getScaleBar(zoom: number): { distanceM: number; width: number } {
  const metresPerPoint = getMetresPerPoint(PARK_CENTER.lat, zoom);
  const maxDistanceM = MAX_SCALE_BAR_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metresPerPoint };
}
