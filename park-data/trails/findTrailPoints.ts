import { getDistanceM } from '@/lib/geo/getDistanceM';
import { getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedText } from '@/lib/i18n/languages';
import type { StoredTrailPoint } from '@/lib/park/storedTypes';
import type { Lake } from './findLakes';
import {
  findCrossingLandmarks,
  findLakeLandmarks,
  findPoiLandmarks,
  type Landmark,
  type LandmarkPoi,
  type NamedPath,
} from './landmarks';

/** Within this distance of an end, a POI names that end and a junction is only the trailhead. */
const END_RADIUS_M = 100;

interface TrailCourse {
  geometry: readonly LatLon[];
  startName: LocalizedText;
  endName: LocalizedText;
}

export interface TrailSurroundings {
  pois: readonly LandmarkPoi[];
  lakes: readonly Lake[];
  /** The marked trails, without the trail itself. */
  markedTrails: readonly NamedPath[];
}

/** Returns the trail's start, the POIs, lakes and marked-trail junctions along it, and its end. */
export function findTrailPoints(
  { geometry, startName, endName }: TrailCourse,
  { pois, lakes, markedTrails }: TrailSurroundings,
): StoredTrailPoint[] {
  const distancesM = getCumulativeDistancesM(geometry);
  const lastIndex = geometry.length - 1;

  function createEnd(type: 'start' | 'end', vertexIndex: number, name: LocalizedText): Landmark {
    const [poi] = pois
      .filter(({ accessPoint }) => getDistanceM(accessPoint, geometry[vertexIndex]) < END_RADIUS_M)
      .sort((first, second) => first.rank - second.rank);
    return { vertexIndex, type, name: poi?.name ?? name, poiId: poi?.id ?? null };
  }

  const isFarFromEnds = (index: number): boolean =>
    Math.min(distancesM[index], distancesM[lastIndex] - distancesM[index]) > END_RADIUS_M;
  const start = createEnd('start', 0, startName);
  const end = createEnd('end', lastIndex, endName);
  const intermediates = [
    ...findPoiLandmarks(geometry, pois),
    ...findLakeLandmarks(geometry, lakes, pois),
    ...findCrossingLandmarks(geometry, markedTrails, isFarFromEnds),
  ].sort((first, second) => first.vertexIndex - second.vertexIndex);

  // An end may already be named after a landmark, and a lake may have several polygons.
  const seenNames = new Set([start.name.en, end.name.en]);
  const distinctIntermediates = intermediates.filter(
    ({ name }) => !seenNames.has(name.en) && seenNames.add(name.en),
  );
  return [start, ...distinctIntermediates, end].map(({ vertexIndex, ...fields }) => ({
    ...fields,
    lat: geometry[vertexIndex].lat,
    lon: geometry[vertexIndex].lon,
    distanceFromStartM: distancesM[vertexIndex],
  }));
}
