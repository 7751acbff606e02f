import { MIN_MAP_HEIGHT } from '@/lib/map/createCameraMove';

export interface SheetMeasurements {
  screenHeight: number;
  topInset: number;
  /** The map's top bar and its banners. */
  topBarHeight: number;
  /** The handle and the header. */
  headerHeight: number;
  contentHeight: number;
  /** Content that only the full stop reveals. */
  detailsHeight: number;
  /** The docked action row, or the bottom inset if there is none. */
  dockHeight: number;
}

export const PEEK_INDEX = 0;
export const HALF_INDEX = 1;
export const FULL_INDEX = 2;

/** At the half stop, the sheet and its dock leave the rest of the screen to the map. */
const HALF_SCREEN_FRACTION = 0.6;
/** Under a tall top bar the half stop gives way to the map, but only down to this fraction. */
const MIN_HALF_SCREEN_FRACTION = 0.5;
/** The strip of map that stays visible above the full stop. */
const FULL_TOP_MARGIN = 8;

/** Returns the peek, half and full heights, dock included. They always increase strictly. */
export function getSheetStops({
  screenHeight,
  topInset,
  topBarHeight,
  headerHeight,
  contentHeight,
  detailsHeight,
  dockHeight,
}: SheetMeasurements): [number, number, number] {
  const fittedHeight = headerHeight + contentHeight + dockHeight;
  const maxHalfHeight = Math.max(
    Math.min(screenHeight * HALF_SCREEN_FRACTION, screenHeight - topBarHeight - MIN_MAP_HEIGHT),
    screenHeight * MIN_HALF_SCREEN_FRACTION,
  );
  const maxFullHeight = screenHeight - topInset - FULL_TOP_MARGIN;
  const peek = Math.max(Math.round(headerHeight + dockHeight), 1);
  const half = Math.max(Math.round(Math.min(fittedHeight, maxHalfHeight)), peek + 1);
  const full = Math.max(
    Math.round(Math.min(fittedHeight + detailsHeight, maxFullHeight)),
    half + 1,
  );
  return [peek, half, full];
}

/** Returns true if the stop at `stopIndex` shows only a part of its content. Peek shows none. */
export function isContentClipped(measurements: SheetMeasurements, stopIndex: number): boolean {
  if (stopIndex === PEEK_INDEX) return false;
  const { headerHeight, contentHeight, detailsHeight, dockHeight } = measurements;
  const bodyHeight = contentHeight + (stopIndex === FULL_INDEX ? detailsHeight : 0);
  return (
    Math.round(headerHeight + bodyHeight + dockHeight) > getSheetStops(measurements)[stopIndex]
  );
}
