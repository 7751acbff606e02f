import { bbox, featureCollection, lineString, multiPolygon } from '@turf/turf';
import type { Bounds } from '@/lib/geo/types';
import { measurePath } from '@/lib/geo/measurePath';
import { decodeTrailGeometry } from '@/lib/park/decodeTrailGeometry';
import {
  createCuratedTrail,
  createPositions,
  createRectangleRing,
  type Offset,
  offsetToLatLon,
} from '../../__tests__/fixtures';
import { encodeGraph } from '../../output/encodeGraph';
import type { Sources } from '../../sources/readSources';
import { buildNetwork, type Network, type NetworkEdge } from '../buildNetwork';

type SourceWay = Sources['ways']['features'][number];
type Inputs = Parameters<typeof buildNetwork>[0];

function createSourceWay(properties: SourceWay['properties'], ...offsets: Offset[]): SourceWay {
  return lineString(createPositions(...offsets), properties);
}

const PATH = { highway: 'path' };
const ROAD = { highway: 'unclassified', name: 'Road' };
const MAIN_PATH = createSourceWay(PATH, [0, 0], [400, 0], [1000, 0]);
const BIKE_PARK_RING = createRectangleRing([350, -300], [450, 10]);

/** Builds `mainWay` and `ways` in a park that spans 0 to 1000 m east and ±500 m north. */
function buildTestNetwork(
  ways: SourceWay[],
  inputs?: Partial<Inputs>,
  mainWay = MAIN_PATH,
): Network {
  return buildNetwork({
    sources: {
      ways: featureCollection([mainWay, ...ways]),
      boundary: multiPolygon([[createRectangleRing([0, -500], [1000, 500])]]),
      elevation: {
        columnCount: 2,
        rowCount: 2,
        bounds: [24.48, 60.29, 24.54, 60.31],
        elevationsM: [30, 90, 50, 70],
      },
    },
    bikeRuns: { names: ['Bike run'], bounds: bbox(lineString(BIKE_PARK_RING)) as Bounds },
    curatedTrails: [],
    destinations: [],
    findZoneName: () => undefined,
    ...inputs,
  });
}

function sumEdgeLengthsM(edges: NetworkEdge[]): number {
  return edges.reduce((totalM, { geometry }) => totalM + measurePath(geometry).distanceM, 0);
}

describe('way selection', () => {
  test('names the source file when no way is walkable', () => {
    const motorway = createSourceWay({ highway: 'motorway' }, [0, 0], [1000, 0]);

    expect(() => buildTestNetwork([], {}, motorway)).toThrow('osm-ways.geojson: no way near');
  });

  test.each([
    ['a motorway', { highway: 'motorway' }],
    ['a driveway', { highway: 'service', service: 'driveway' }],
    ['a bridleway', { highway: 'bridleway' }],
    ['a named bike run', { highway: 'path', name: 'Bike run' }],
    ['an unnamed path in the bike park', PATH],
  ])('leaves out %s', (_name, properties) => {
    const { edges } = buildTestNetwork([createSourceWay(properties, [400, 0], [400, -200])]);

    expect(sumEdgeLengthsM(edges)).toBeCloseTo(1000, 0);
  });

  test('clips a road 700 m outside the boundary', () => {
    const { edges } = buildTestNetwork([createSourceWay(ROAD, [1000, 0], [2500, 0])]);

    expect(Math.abs(sumEdgeLengthsM(edges) - 1700)).toBeLessThan(20);
  });

  test('follows a road beyond 700 m to a destination', () => {
    const { edges } = buildTestNetwork([createSourceWay(ROAD, [1000, 0], [2200, 0], [2500, 0])], {
      destinations: [offsetToLatLon([2200, 30])],
    });

    expect(sumEdgeLengthsM(edges)).toBeCloseTo(2200, 0);
  });

  test('joins a park footpath through a road that leaves the surroundings', () => {
    const { edges } = buildTestNetwork([
      createSourceWay(ROAD, [1000, 0], [2000, 0], [2000, 300], [1000, 300]),
      createSourceWay(PATH, [1000, 300], [800, 300]),
    ]);

    expect(sumEdgeLengthsM(edges.filter((edge) => edge.isInMainComponent))).toBeCloseTo(3500, -1);
  });

  test('keeps a park footpath that no way joins, outside the main component', () => {
    const { edges } = buildTestNetwork([createSourceWay(PATH, [100, 300], [300, 300])]);

    expect(sumEdgeLengthsM(edges.filter((edge) => !edge.isInMainComponent))).toBeCloseTo(200, 0);
  });

  test('flags only the edges that enter a restriction zone', () => {
    const zoneLat = offsetToLatLon([0, 100]).lat;
    const { edges } = buildTestNetwork([createSourceWay(PATH, [400, 0], [400, 200])], {
      findZoneName: ({ lat }) => (lat > zoneLat ? 'Zone' : undefined),
    });

    expect(sumEdgeLengthsM(edges.filter((edge) => edge.isRestricted))).toBeCloseTo(200, 0);
  });
});

describe('trails', () => {
  const RING = createSourceWay(PATH, [400, 0], [400, 300], [800, 300], [400, 0]);

  test.each<[string, Offset[], boolean, number]>([
    [
      'a trail that ends between junctions',
      [
        [400, 0],
        [400, 150],
      ],
      false,
      150,
    ],
    [
      'a trail against the direction of its way',
      [
        [1000, 0],
        [0, 0],
      ],
      false,
      1000,
    ],
    [
      'a loop that turns back',
      [
        [0, 0],
        [700, 0],
      ],
      true,
      1400,
    ],
    [
      'a loop along a closed edge',
      [
        [0, 0],
        [400, 300],
        [800, 300],
      ],
      true,
      2000,
    ],
    [
      'a loop against a closed edge',
      [
        [0, 0],
        [800, 300],
        [400, 300],
      ],
      true,
      2000,
    ],
  ])('%s decodes from its edge references', (_name, via, isLoop, expectedLengthM) => {
    const curation = createCuratedTrail(via, isLoop ? { end: undefined } : {});
    const { edges, trails } = buildTestNetwork([RING], { curatedTrails: [curation] });

    const geometry = decodeTrailGeometry(encodeGraph(edges), trails[0].edgeReferences);

    expect(geometry).toEqual(trails[0].geometry);
    expect(Math.abs(measurePath(geometry).distanceM - expectedLengthM)).toBeLessThan(20);
  });

  test('a via far from every way names the file and the trail', () => {
    const curatedTrails = [
      createCuratedTrail([
        [0, 0],
        [500, 100],
      ]),
    ];

    expect(() => buildTestNetwork([], { curatedTrails })).toThrow(
      /^trails\.json: trail "test-trail": via \[60\.30090, 24\.50908\] is over 30 m/,
    );
  });

  test('vias on disconnected ways are an error', () => {
    const isolatedWay = createSourceWay(PATH, [100, 300], [300, 300]);
    const curatedTrails = [
      createCuratedTrail([
        [0, 0],
        [100, 300],
      ]),
    ];

    expect(() => buildTestNetwork([isolatedWay], { curatedTrails })).toThrow('no way joins via');
  });
});
