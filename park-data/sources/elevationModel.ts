import type { Bounds, LatLon } from '@/lib/geo/types';

/** A WGS84 raster of ground elevations in metres, row by row from the north-west corner. */
export interface ElevationModel {
  columnCount: number;
  rowCount: number;
  /** The outer edges of the outermost cells. */
  bounds: Bounds;
  elevationsM: ArrayLike<number>;
}

function clampValue(value: number, maxValue: number): number {
  return Math.min(Math.max(value, 0), maxValue);
}

/** Interpolates bilinearly between cell centres. A `position` outside `model` takes the edge value. */
export function sampleElevationM(model: ElevationModel, position: LatLon): number {
  const { columnCount, rowCount, elevationsM } = model;
  const [west, south, east, north] = model.bounds;
  const x = clampValue(
    ((position.lon - west) / (east - west)) * columnCount - 0.5,
    columnCount - 1,
  );
  const y = clampValue(((north - position.lat) / (north - south)) * rowCount - 0.5, rowCount - 1);
  const column = Math.min(Math.floor(x), columnCount - 2);
  const row = Math.min(Math.floor(y), rowCount - 2);
  const interpolateRow = (rowIndex: number): number => {
    const index = rowIndex * columnCount + column;
    return elevationsM[index] + (elevationsM[index + 1] - elevationsM[index]) * (x - column);
  };
  return interpolateRow(row) + (interpolateRow(row + 1) - interpolateRow(row)) * (y - row);
}
