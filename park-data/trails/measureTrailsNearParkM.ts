import type { Feature, MultiPolygon } from 'geojson';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { Graph } from '@/lib/park/types';
import { createParkAreas } from '../network/createParkAreas';

/** Returns the length of the trails inside `boundary` or its margin, counting shared edges once. */
export function measureTrailsNearParkM(
  { edges, coordinates }: Graph,
  boundary: Feature<MultiPolygon>,
): number {
  const { isInMargin } = createParkAreas(boundary);
  let lengthM = 0;
  for (const { coords } of edges.filter(({ trailId }) => trailId !== null)) {
    for (let index = coords[0]; index < coords[1]; index++) {
      const [start, end] = [coordinates[index], coordinates[index + 1]];
      if (isInMargin(start) && isInMargin(end)) lengthM += getDistanceM(start, end);
    }
  }
  return lengthM;
}
