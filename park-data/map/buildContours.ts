import { contours } from 'd3-contour';
import type { Feature, MultiLineString, Position } from 'geojson';

import type { ElevationModel } from '../sources/elevationModel';
import { getInsetM } from './fadeShape';
import { mergeLines, simplifyLine } from './layerGeometry';

/** The interval of Finnish topographic maps. */
const INTERVAL_M = 5;
const INDEX_INTERVAL_M = 20;
/** Above the highest ground in the region. */
const MAX_ELEVATION_M = 150;
/** The largest tolerance that still draws round bends at close zoom. */
const TOLERANCE_M = 2.4;
/** A shorter line is noise around a single cell. */
const MIN_VERTEX_COUNT = 10;
/** Contours end well into the fade, and before they follow the grid's edge. */
const MIN_INSET_M = 550;

/** Splits `ring` into its runs inside the map. */
function clipRing(ring: Position[]): Position[][] {
  const runs: Position[][] = [[]];
  for (const position of ring) {
    if (getInsetM(position) > MIN_INSET_M) runs[runs.length - 1].push(position);
    else if (runs[runs.length - 1].length > 0) runs.push([]);
  }
  return runs.filter((run) => run.length >= MIN_VERTEX_COUNT);
}

/** Returns one feature for each height, with the height as `ele`. */
export function buildContours({
  columnCount,
  rowCount,
  bounds,
  elevationsM,
}: ElevationModel): Feature<MultiLineString>[] {
  const [west, south, east, north] = bounds;
  const gridToLonLat = ([x, y]: Position): Position => [
    west + (x / columnCount) * (east - west),
    north - (y / rowCount) * (north - south),
  ];
  const thresholds = Array.from(
    { length: MAX_ELEVATION_M / INTERVAL_M },
    (_, index) => (index + 1) * INTERVAL_M,
  );
  return contours()
    .size([columnCount, rowCount])
    .thresholds(thresholds)(Array.from(elevationsM))
    .map(({ value, coordinates }) => {
      const lines = coordinates.flat().flatMap((ring) => clipRing(ring.map(gridToLonLat)));
      return mergeLines(
        lines.map((line) => simplifyLine(line, TOLERANCE_M)),
        { ele: value },
      );
    })
    .filter(({ geometry }) => geometry.coordinates.length > 0);
}

export function isIndexContour({ properties }: Feature): boolean {
  return properties?.ele % INDEX_INTERVAL_M === 0;
}
