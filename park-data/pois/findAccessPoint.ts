import { booleanPointInPolygon } from '@turf/turf';
import type { Feature, Polygon } from 'geojson';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { interpolateCoordinate } from '@/lib/geo/interpolateCoordinate';
import { projectOntoPath } from '@/lib/geo/projectOntoPath';
import type { Coordinate, LatLon } from '@/lib/geo/types';
import { toLonLat } from '@/lib/map/geoJson';
import type { Graph } from '@/lib/park/types';
import { MAX_SNAP_DISTANCE_M } from '@/lib/routing/createEdgeSnapper';

/** A line that starts on the shore may graze the water polygon by about this much. */
const MAX_WATER_CROSSING_M = 3;

/** Measures the part of the line from `start` to `end` that is over water, in steps of 1 m. */
function measureWaterCrossingM(start: LatLon, end: LatLon, waterAreas: Feature<Polygon>[]): number {
  const stepCount = Math.ceil(getDistanceM(start, end));
  let crossingM = 0;
  for (let stepIndex = 1; stepIndex < stepCount; stepIndex++) {
    const sample = interpolateCoordinate(
      { ...start, ele: 0 },
      { ...end, ele: 0 },
      stepIndex / stepCount,
    );
    if (waterAreas.some((area) => booleanPointInPolygon(toLonLat(sample), area))) crossingM++;
  }
  return crossingM;
}

/**
 * Returns the point of `graph` nearest to `near` that a straight line from `position` reaches
 * within `MAX_SNAP_DISTANCE_M` and without crossing one of `waterAreas`, or undefined.
 */
export function findAccessPoint(
  position: LatLon,
  { coordinates, edges }: Graph,
  waterAreas: Feature<Polygon>[],
  near: LatLon = position,
): Coordinate | undefined {
  const candidates: { point: Coordinate; distanceM: number }[] = [];
  for (const { coords } of edges) {
    for (let index = coords[0]; index < coords[1]; index++) {
      const { fraction, distanceM } = projectOntoPath(near, coordinates, index, index + 1);
      if (distanceM > MAX_SNAP_DISTANCE_M) continue;
      const point = interpolateCoordinate(coordinates[index], coordinates[index + 1], fraction);
      if (getDistanceM(position, point) <= MAX_SNAP_DISTANCE_M)
        candidates.push({ point, distanceM });
    }
  }
  return candidates
    .sort((first, second) => first.distanceM - second.distanceM)
    .find(({ point }) => measureWaterCrossingM(position, point, waterAreas) <= MAX_WATER_CROSSING_M)
    ?.point;
}
