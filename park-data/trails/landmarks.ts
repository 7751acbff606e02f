import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedText } from '@/lib/i18n/languages';
import type { LocalizedPoi } from '@/lib/park/localizedTypes';
import type { TrailPointType } from '@/lib/park/types';
import { MAX_PASSING_DISTANCE_M } from '@/lib/routing/findPoisAlongPath';
import { createPositionIndex } from '../geometry/createPositionIndex';
import type { Lake } from './findLakes';
import { mapLanguages } from './mapLanguages';

/** A trail passes a lake whose shore is this close. */
const MAX_LAKE_DISTANCE_M = 80;
/** A lake POI is anchored on its lake's shore, so within one shore step of a vertex. */
const MAX_LAKE_POI_DISTANCE_M = 20;
/** Trails on the same edge have identical vertices. */
const MAX_SHARED_VERTEX_DISTANCE_M = 0.01;

const JUNCTION_LABEL: LocalizedText = { en: 'Junction', fi: 'Risteys', sv: 'Korsning' };

export type LandmarkPoi = Pick<
  LocalizedPoi,
  'id' | 'name' | 'category' | 'rank' | 'lat' | 'lon' | 'accessPoint'
>;

export interface NamedPath {
  name: LocalizedText;
  geometry: readonly LatLon[];
}

/** Something that a path passes at `vertexIndex`. */
export interface Landmark {
  vertexIndex: number;
  type: TrailPointType;
  name: LocalizedText;
  poiId: string | null;
}

export interface LakeLandmark extends Landmark {
  /** The name in the source data, which is Finnish. */
  lakeName: string;
}

/** Returns the POIs near `path`, each at the first of its nearest vertices. Lakes are left out. */
export function findPoiLandmarks(
  path: readonly LatLon[],
  pois: readonly LandmarkPoi[],
): Landmark[] {
  return pois.flatMap(({ id, name, category, accessPoint }): Landmark[] => {
    const distancesM = path.map((vertex) => getDistanceM(vertex, accessPoint));
    const minDistanceM = Math.min(...distancesM);
    if (category === 'lake' || minDistanceM > MAX_PASSING_DISTANCE_M) return [];
    return [{ vertexIndex: distancesM.indexOf(minDistanceM), type: 'poi', name, poiId: id }];
  });
}

/** Returns each lake where `path` first reaches it, with its POI if it has one. */
export function findLakeLandmarks(
  path: readonly LatLon[],
  lakes: readonly Lake[],
  pois: readonly LandmarkPoi[],
): LakeLandmark[] {
  return lakes.flatMap(({ name, shoreIndex }): LakeLandmark[] => {
    const isNearShore = (position: LatLon, maxDistanceM: number): boolean =>
      shoreIndex.findNearest(position, maxDistanceM) !== undefined;
    const vertexIndex = path.findIndex((vertex) => isNearShore(vertex, MAX_LAKE_DISTANCE_M));
    if (vertexIndex === -1) return [];
    const lakePoi = pois.find(
      (poi) => poi.category === 'lake' && isNearShore(poi, MAX_LAKE_POI_DISTANCE_M),
    );
    const label = lakePoi?.name ?? mapLanguages(() => name);
    return [{ vertexIndex, type: 'lake', name: label, poiId: lakePoi?.id ?? null, lakeName: name }];
  });
}

/**
 * Returns the first junction with each of `trails` at a vertex that passes `isEligible`:
 * where `path` crosses, joins or leaves it. Trails that meet at one junction share a landmark.
 */
export function findCrossingLandmarks(
  path: readonly LatLon[],
  trails: readonly NamedPath[],
  isEligible: (vertexIndex: number) => boolean,
): Landmark[] {
  const namesByVertexIndex = new Map<number, LocalizedText[]>();
  for (const { name, geometry } of trails) {
    const trailIndex = createPositionIndex(geometry);
    const sharedFlags = path.map(
      (vertex) => trailIndex.findNearest(vertex, MAX_SHARED_VERTEX_DISTANCE_M) !== undefined,
    );
    const vertexIndex = sharedFlags.findIndex(
      (isShared, index) =>
        isShared && isEligible(index) && !(sharedFlags[index - 1] && sharedFlags[index + 1]),
    );
    if (vertexIndex === -1) continue;
    namesByVertexIndex.set(vertexIndex, [...(namesByVertexIndex.get(vertexIndex) ?? []), name]);
  }
  return [...namesByVertexIndex].map(([vertexIndex, names]) => ({
    vertexIndex,
    type: 'crossing',
    name: mapLanguages(
      (language) =>
        `${JUNCTION_LABEL[language]}: ${names.map((name) => name[language]).join(', ')}`,
    ),
    poiId: null,
  }));
}
