import { area, bbox, centroid, length, lineString, point } from '@turf/turf';
import type { Feature, Polygon, Position } from 'geojson';

import { fromLonLat, toLonLat } from '@/lib/map/geoJson';
import { projectOntoPath } from '@/lib/geo/projectOntoPath';
import type { LatLon } from '@/lib/geo/types';

import { createContainmentTest } from '../geometry/createContainmentTest';
import type { Sources } from '../sources/readSources';
import { ROAD_CLASS_BY_HIGHWAY } from './buildGroundLayers';
import { FADE_WIDTH_M } from './fadeShape';
import { groupValues } from './groupValues';
import { joinLines } from './joinLines';
import { isOnMap, simplifyLine } from './layerGeometry';

/** A lake's name shows from the zoom at which the lake is about as large as the text. */
const LAKE_ZOOM_STEPS = [
  { minAreaM2: 900_000, minZoom: 9 },
  { minAreaM2: 250_000, minZoom: 11 },
  { minAreaM2: 25_000, minZoom: 12 },
  { minAreaM2: 6_000, minZoom: 13 },
  { minAreaM2: 0, minZoom: 14 },
];
const MIN_ZOOM_BY_PLACE: Partial<Record<string, number>> = {
  town: 9,
  village: 9,
  suburb: 11,
  hamlet: 12,
  locality: 13,
};
const HILL_MIN_ZOOM = 13;
const ROAD_MIN_ZOOM = 13;
/** A shorter road has no room for its name. */
const MIN_ROAD_LENGTH_KM = 0.4;
const ROAD_TOLERANCE_M = 4;
/** Candidate label positions along each side of a lake's bounding box. */
const GRID_SIZE = 16;
/** How much a label prefers the lake's middle to its widest part. */
const CENTERING_WEIGHT = 0.12;

/** Returns a position in open water, which the centroid of a curved lake is not. */
export function findLabelPosition(polygon: Polygon): Position {
  const [west, south, east, north] = bbox(polygon);
  const center = fromLonLat(centroid(polygon).geometry.coordinates);
  const rings = polygon.coordinates.map((ring) => ring.map(fromLonLat));
  const getScore = (position: LatLon): number =>
    Math.min(...rings.map((ring) => projectOntoPath(position, ring).distanceM)) -
    CENTERING_WEIGHT * projectOntoPath(position, [center]).distanceM;
  const [best] = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => ({
    lon: west + (((index % GRID_SIZE) + 0.5) / GRID_SIZE) * (east - west),
    lat: south + ((Math.floor(index / GRID_SIZE) + 0.5) / GRID_SIZE) * (north - south),
  }))
    .filter(createContainmentTest(polygon))
    .map((position) => ({ position, score: getScore(position) }))
    .sort((first, second) => second.score - first.score);
  return toLonLat(best?.position ?? center);
}

function buildLakeLabels({ areas }: Sources): Feature[] {
  const lakes = areas.features
    .filter(({ properties }) => properties.natural === 'water' && properties.name)
    .map(({ properties: { name }, geometry }) => ({
      name,
      areaM2: area(geometry),
      position: findLabelPosition(geometry),
    }));
  return lakes
    .filter(({ position }) => isOnMap([position], FADE_WIDTH_M / 2))
    .map(({ name, areaM2, position }) => {
      const minZoom = LAKE_ZOOM_STEPS.find(({ minAreaM2 }) => areaM2 >= minAreaM2)?.minZoom;
      return point(position, { class: 'lake', name, minZoom });
    });
}

function buildPointLabels({ points }: Sources): Feature[] {
  return points.features.flatMap(
    ({ properties: { name, place, natural }, geometry: { coordinates } }) => {
      const isHill = natural === 'peak';
      const minZoom = isHill ? HILL_MIN_ZOOM : MIN_ZOOM_BY_PLACE[place ?? ''];
      if (!name || minZoom === undefined || !isOnMap([coordinates], FADE_WIDTH_M / 2)) return [];
      return point(coordinates, { class: isHill ? 'hill' : 'settlement', name, minZoom });
    },
  );
}

function buildRoadLabels({ ways }: Sources): Feature[] {
  const entries = ways.features.flatMap(
    ({ properties: { highway, name }, geometry: { coordinates } }): [string, Position[]][] =>
      name && ROAD_CLASS_BY_HIGHWAY[highway] && isOnMap(coordinates, FADE_WIDTH_M)
        ? [[name, coordinates]]
        : [],
  );
  return groupValues(entries)
    .flatMap(([name, lines]) =>
      joinLines(lines).map((line) =>
        lineString(simplifyLine(line, ROAD_TOLERANCE_M), {
          class: 'road',
          name,
          minZoom: ROAD_MIN_ZOOM,
        }),
      ),
    )
    .filter((label) => length(label) >= MIN_ROAD_LENGTH_KM);
}

/** The names of lakes, settlements, hills and roads, as they are on the signs. */
export function buildLabels(sources: Sources): Feature[] {
  return [...buildLakeLabels(sources), ...buildPointLabels(sources), ...buildRoadLabels(sources)];
}
