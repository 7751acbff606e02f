import { getDistanceM } from '@/lib/geo/getDistanceM';
import { getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedText } from '@/lib/i18n/languages';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { isTrailhead } from '@/lib/park/isTrailhead';
import type { StoredTrailPoint } from '@/lib/park/storedTypes';
import type { Marking } from '@/lib/park/types';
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
  otherTrails: readonly (NamedPath & { marking: Marking })[];
}

/**
 * Returns the trail's start, the POIs, lakes and marked-trail junctions along it, and its end.
 * A trail that passes none of these between its ends lists its junctions with unmarked trails instead.
 */
export function findTrailPoints(
  { geometry, startName, endName }: TrailCourse,
  { pois, lakes, otherTrails }: TrailSurroundings,
): StoredTrailPoint[] {
  const distancesM = getCumulativeDistancesM(geometry);
  const lastIndex = geometry.length - 1;
  const lakeLandmarks = findLakeLandmarks(geometry, lakes, pois);

  function createEnd(type: 'start' | 'end', vertexIndex: number, name: LocalizedText): Landmark {
    const [poi] = pois
      .filter((candidate) => getDistanceM(candidate, geometry[vertexIndex]) < END_RADIUS_M)
      .sort((first, second) => first.rank - second.rank);
    if (poi !== undefined) return { vertexIndex, type, name: poi.name, poiId: poi.id };
    const lake = lakeLandmarks.find(({ lakeName }) => lakeName === name.fi);
    return { vertexIndex, type, name: lake?.name ?? name, poiId: lake?.poiId ?? null };
  }

  function isFarFromEnds(index: number): boolean {
    return Math.min(distancesM[index], distancesM[lastIndex] - distancesM[index]) > END_RADIUS_M;
  }

  function isTrailheadLandmark({ poiId, vertexIndex }: Landmark): boolean {
    return !isFarFromEnds(vertexIndex) && pois.some((poi) => poi.id === poiId && isTrailhead(poi));
  }

  const start = createEnd('start', 0, startName);
  const end = createEnd('end', lastIndex, endName);
  const landmarks = [
    ...findPoiLandmarks(geometry, pois).filter((landmark) => !isTrailheadLandmark(landmark)),
    ...lakeLandmarks,
    ...findCrossingLandmarks(geometry, otherTrails.filter(isMarkedTrail), isFarFromEnds),
  ];
  // An end may already name a landmark, and several lakes may share a name.
  const endNames = [startName, endName, start.name, end.name].map(({ en }) => en);
  const intermediates = landmarks.filter(
    ({ name }, index) =>
      !endNames.includes(name.en) &&
      landmarks.findIndex((other) => other.name.en === name.en) === index,
  );
  if (!intermediates.some(({ vertexIndex }) => isFarFromEnds(vertexIndex))) {
    intermediates.push(...findCrossingLandmarks(geometry, otherTrails, isFarFromEnds));
  }
  intermediates.sort((first, second) => first.vertexIndex - second.vertexIndex);

  return [start, ...intermediates, end].map(({ vertexIndex, type, name, poiId }) => ({
    type,
    name,
    poiId,
    lat: geometry[vertexIndex].lat,
    lon: geometry[vertexIndex].lon,
    distanceFromStartM: distancesM[vertexIndex],
  }));
}
