import type { Feature, Position } from 'geojson';

import type { RoadClass } from '@/lib/map/style/buildRoadLayers';

import type { Sources } from '../sources/readSources';
import { FADE_WIDTH_M } from './fadeShape';
import { groupValues } from './groupValues';
import { joinLines } from './joinLines';
import { isOnMap, mergeLines, mergePolygons, simplifyLine, simplifyPolygon } from './layerGeometry';

type AreaTags = Sources['areas']['features'][number]['properties'];

/** About the precision of the five decimals that are stored. */
const FINE_TOLERANCE_M = 1.2;
/** Land cover has soft edges on the ground too. */
const COARSE_TOLERANCE_M = 4;

export const ROAD_CLASS_BY_HIGHWAY: Partial<Record<string, RoadClass>> = {
  service: 'service',
  living_street: 'minor',
  residential: 'minor',
  unclassified: 'minor',
  road: 'minor',
  tertiary: 'tertiary',
  secondary: 'secondary',
  primary: 'primary',
  trunk: 'trunk',
  motorway: 'motorway',
};

function selectPolygons(
  { areas }: Sources,
  isIncluded: (tags: AreaTags) => boolean,
  toleranceM: number,
  minInsetM = 0,
): Position[][][] {
  return areas.features
    .filter(
      ({ properties, geometry }) =>
        isIncluded(properties) && isOnMap(geometry.coordinates[0], minInsetM),
    )
    .map(({ geometry }) => simplifyPolygon(geometry.coordinates, toleranceM));
}

function mergeLinesByClass(entries: [string, Position[]][]): Feature[] {
  return groupValues(entries.filter(([, line]) => isOnMap(line))).map(([lineClass, lines]) =>
    mergeLines(
      joinLines(lines).map((line) => simplifyLine(line, FINE_TOLERANCE_M)),
      { class: lineClass },
    ),
  );
}

function getParkPolygons({ boundary }: Sources): Position[][][] {
  return boundary.geometry.coordinates.map((polygon) => simplifyPolygon(polygon, FINE_TOLERANCE_M));
}

export function buildLand(sources: Sources): Feature[] {
  const fields = selectPolygons(
    sources,
    ({ landuse }) => landuse === 'farmland' || landuse === 'grass',
    COARSE_TOLERANCE_M,
  );
  const wetlands = selectPolygons(
    sources,
    ({ natural }) => natural === 'wetland',
    COARSE_TOLERANCE_M,
  );
  return [
    mergePolygons(getParkPolygons(sources), { class: 'park', order: 0 }),
    mergePolygons(fields, { class: 'field', order: 1 }),
    mergePolygons(wetlands, { class: 'wetland', order: 2 }),
  ];
}

export function buildWater(sources: Sources): Feature[] {
  const streams = sources.waterways.features.map(
    ({ properties: { waterway }, geometry }): [string, Position[]] => [
      waterway === 'ditch' || waterway === 'drain' ? 'ditch' : 'stream',
      geometry.coordinates,
    ],
  );
  const lakes = selectPolygons(sources, ({ natural }) => natural === 'water', FINE_TOLERANCE_M);
  return [...mergeLinesByClass(streams), mergePolygons(lakes, { class: 'lake' })];
}

export function buildBuildings(sources: Sources): Feature[] {
  // The suburbs under the fade hold most of the buildings.
  const minInsetM = FADE_WIDTH_M;
  return [
    mergePolygons(
      selectPolygons(
        sources,
        ({ building }) => building !== undefined,
        FINE_TOLERANCE_M,
        minInsetM,
      ),
    ),
  ];
}

export function buildRoads({ ways }: Sources): Feature[] {
  return mergeLinesByClass(
    ways.features.flatMap(
      ({ properties: { highway, service }, geometry }): [string, Position[]][] => {
        const roadClass = ROAD_CLASS_BY_HIGHWAY[highway];
        return roadClass && service !== 'driveway' ? [[roadClass, geometry.coordinates]] : [];
      },
    ),
  );
}

export function buildBoundary(sources: Sources): Feature[] {
  return [mergeLines(getParkPolygons(sources).flat())];
}
