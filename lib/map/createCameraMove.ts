import type { CameraMove, MapViewport } from '@/lib/services/MapView';

import { CAMERA_OPTIONS } from './cameraOptions';
import { clampPosition } from './clampPosition';
import { getFittingZoom, projectBounds, unprojectPoint, type Size } from './mercator';
import type { CameraTarget, EdgeInsets } from './types';

export interface MapLayout {
  size: Size;
  topBarHeight: number;
  sheetHeight: number;
}

type BoundsTarget = Extract<CameraTarget, { type: 'bounds' }>;

const DEFAULT_DURATION_MS = 600;
/** Room for a pin or a POI's disc at the edge of framed bounds. */
const FRAME_MARGIN = 32;
/** Room for half of a POI's name, and for its disc beside the compass and the locate button. */
const MARKER_SIDE_MARGIN = 80;
/** Framed bounds stay above the scale bar and the credit, which are this much higher than the margin. */
const ORNAMENT_HEIGHT = 24;
/** A short route is framed with its surroundings. */
const MAX_FRAMING_ZOOM = 16;
/** Where the bars leave less, the framed area extends under the top bar. */
const MIN_FREE_HEIGHT = 140;
/** The height between the top bar and the sheet in which framed bounds stay clear of both. */
export const MIN_MAP_HEIGHT = MIN_FREE_HEIGHT + ORNAMENT_HEIGHT;

function getPadding({ size, topBarHeight, sheetHeight }: MapLayout): EdgeInsets {
  const maxPadding = Math.max(size.height - MIN_FREE_HEIGHT, 0);
  const bottom = Math.min(sheetHeight, maxPadding);
  return { top: Math.min(topBarHeight, maxPadding - bottom), right: 0, bottom, left: 0 };
}

function frameBounds(
  { bounds, hasEdgeMarkers }: BoundsTarget,
  size: Size,
  padding: EdgeInsets,
): MapViewport {
  const rect = projectBounds(bounds);
  const sideMargin = hasEdgeMarkers ? MARKER_SIDE_MARGIN : FRAME_MARGIN;
  const zoom = getFittingZoom(rect, {
    width: Math.max(size.width - 2 * sideMargin, 1),
    height: Math.max(size.height - padding.top - padding.bottom - 2 * FRAME_MARGIN, 1),
  });
  return {
    center: unprojectPoint({ x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 }),
    zoom: Math.min(Math.max(zoom, CAMERA_OPTIONS.minZoom), MAX_FRAMING_ZOOM),
    bearingDeg: 0,
    pitchDeg: 0,
  };
}

/** Resolves `target` for the part of the map that the top bar and the sheet leave free. */
export function createCameraMove(
  target: CameraTarget,
  layout: MapLayout,
  isMotionReduced: boolean,
): CameraMove {
  const ornamentHeight = target.type === 'bounds' ? ORNAMENT_HEIGHT : 0;
  const padding = getPadding({ ...layout, sheetHeight: layout.sheetHeight + ornamentHeight });
  const { center, zoom, bearingDeg, pitchDeg } =
    target.type === 'bounds' ? frameBounds(target, layout.size, padding) : target;
  const { durationMs = DEFAULT_DURATION_MS, easing = 'ease' } =
    target.type === 'center' ? target : {};
  return {
    // iOS applies `centerBounds` to gestures only, and refuses them all once the centre is outside.
    center: clampPosition(center, CAMERA_OPTIONS.centerBounds),
    zoom,
    bearingDeg,
    pitchDeg,
    padding,
    durationMs: isMotionReduced ? 0 : durationMs,
    easing,
  };
}
