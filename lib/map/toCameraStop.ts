import type { CameraMove } from '@/lib/services/MapView';

import { toLonLat, type LonLat } from './geoJson';
import type { EdgeInsets } from './types';

interface CameraStop {
  center: LonLat;
  zoom?: number;
  bearing?: number;
  pitch?: number;
  padding: EdgeInsets;
  duration: number;
}

/** Converts `move` to MapLibre's options, which must omit a value to keep it. */
export function toCameraStop({
  center,
  zoom,
  bearingDeg,
  pitchDeg,
  padding,
  durationMs,
}: CameraMove): CameraStop {
  return {
    center: toLonLat(center),
    ...(zoom !== undefined && { zoom }),
    ...(bearingDeg !== undefined && { bearing: bearingDeg }),
    ...(pitchDeg !== undefined && { pitch: pitchDeg }),
    padding,
    duration: durationMs,
  };
}
