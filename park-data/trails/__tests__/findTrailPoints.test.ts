import { featureCollection, polygon } from '@turf/turf';
import type { LatLon } from '@/lib/geo/types';
import type { Marking } from '@/lib/park/types';
import {
  createRectangleRing,
  createText,
  type Offset,
  offsetToLatLon,
} from '../../__tests__/fixtures';
import { densifyPath } from '../../geometry/densifyPath';
import { findLakes } from '../findLakes';
import { findTrailPoints, type TrailSurroundings } from '../findTrailPoints';
import type { LandmarkPoi } from '../landmarks';

const GEOMETRY: LatLon[] = densifyPath([offsetToLatLon([0, 0]), offsetToLatLon([1000, 0])], 10.001);
const LAKES = findLakes(
  featureCollection([
    polygon([createRectangleRing([600, 79], [800, 300])], { natural: 'water', name: 'Lampi' }),
  ]),
);

function createPoi(id: string, offset: Offset, fields?: Partial<LandmarkPoi>): LandmarkPoi {
  const position = offsetToLatLon(offset);
  const accessPoint = { ...position, ele: 0 };
  return {
    id,
    name: createText(id),
    category: 'view',
    rank: 1,
    ...position,
    accessPoint,
    ...fields,
  };
}

/** Returns a trail that shares the vertices from `startIndex` to `endIndex`. */
function createOverlappingTrail(
  marking: Marking,
  startIndex: number,
  endIndex: number,
): TrailSurroundings['otherTrails'][number] {
  return { name: createText(marking), marking, geometry: GEOMETRY.slice(startIndex, endIndex + 1) };
}

function listPoints(surroundings: Partial<TrailSurroundings>): string[] {
  return findTrailPoints(
    { geometry: GEOMETRY, startName: createText('Start'), endName: createText('End') },
    { pois: [], lakes: [], otherTrails: [], ...surroundings },
  ).map(({ name, distanceFromStartM }) => `${name.en} ${Math.round(distanceFromStartM)}`);
}

test('lists the POIs beside the trail in walking order', () => {
  const pois = [
    createPoi('second', [700, 40]),
    createPoi('distant', [500, 200]),
    createPoi('first', [300, 0]),
  ];

  expect(listPoints({ pois })).toEqual(['Start 0', 'first 300', 'second 700', 'End 1000']);
});

test('names an end after the POI with the lowest rank there', () => {
  const pois = [
    createPoi('stop', [10, 0], { rank: 8 }),
    createPoi('parking', [50, 0], { rank: 2 }),
  ];

  expect(listPoints({ pois })).toEqual(['parking 0', 'stop 10', 'End 1000']);
});

test('names an end after no POI that only has its access point there', () => {
  const accessPoint = { ...GEOMETRY[0], ele: 0 };

  expect(listPoints({ pois: [createPoi('hut', [0, 140], { accessPoint })] })[0]).toBe('Start 0');
});

test('lists a bus stop along the trail but not one at its trailhead', () => {
  const pois = [
    createPoi('parking', [0, 0], { category: 'parking' }),
    createPoi('trailhead-stop', [20, 0], { category: 'transit', rank: 8 }),
    createPoi('midway-stop', [500, 0], { category: 'transit', rank: 8 }),
  ];

  expect(listPoints({ pois })).toEqual(['parking 0', 'midway-stop 500', 'End 1000']);
});

test('lists a lake where the trail first reaches it', () => {
  expect(listPoints({ lakes: LAKES })).toEqual(['Start 0', 'Lampi 590', 'End 1000']);
});

test('lists a lake as its POI even when that is on the far shore', () => {
  const pois = [createPoi('lake-poi', [700, 300], { category: 'lake' })];

  expect(listPoints({ lakes: LAKES, pois })).toContain('lake-poi 590');
});

test('lists a marked trail from the same trailhead where the two separate', () => {
  const otherTrails = [createOverlappingTrail('blue', 0, 40)];

  expect(listPoints({ otherTrails })).toEqual(['Start 0', 'Junction: blue 400', 'End 1000']);
});

test('lists marked trails that meet at one junction together', () => {
  const otherTrails = [
    createOverlappingTrail('blue', 0, 40),
    createOverlappingTrail('red', 40, 40),
  ];

  expect(listPoints({ otherTrails })).toContain('Junction: blue, red 400');
});

test('lists a junction with an unmarked trail only if there is no other landmark', () => {
  const otherTrails = [createOverlappingTrail('none', 20, 20)];

  expect(listPoints({ otherTrails })).toContain('Junction: none 200');
  expect(listPoints({ otherTrails, lakes: LAKES })).not.toContain('Junction: none 200');
});
