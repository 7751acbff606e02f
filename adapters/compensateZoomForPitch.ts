import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import type { CameraMove, MapViewport } from '@/lib/services/MapView';

/**
 * MapLibre React Native on iOS converts a move's zoom to an altitude at the current pitch, and
 * reads it back at the move's pitch: levelling from 60° ends one zoom level too close. Returns the
 * move that ends at the requested zoom there.
 */
export function compensateZoomForPitch(
  move: CameraMove,
  viewport: Pick<MapViewport, 'zoom' | 'pitchDeg'>,
): CameraMove {
  if (move.pitchDeg === undefined) return move;
  const altitudeRatio =
    Math.cos(viewport.pitchDeg * RADIANS_PER_DEGREE) / Math.cos(move.pitchDeg * RADIANS_PER_DEGREE);
  return { ...move, zoom: (move.zoom ?? viewport.zoom) + Math.log2(altitudeRatio) };
}
