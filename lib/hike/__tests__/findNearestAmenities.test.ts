import { loadParkData } from '@/lib/park/loadParkData';
import type { Poi } from '@/lib/park/types';
import { createTestPark, getCoordinate } from '@/lib/routing/__tests__/createTestPark';
import { createRoutingEngine } from '@/lib/routing/createRoutingEngine';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

import { AMENITY_TYPES, findNearestAmenities } from '../findNearestAmenities';

// A path around a lake: its far end is 400 m from its start, and 2.4 km along it.
const engine = createRoutingEngine(
  createTestPark([
    {
      path: [
        [0, 0],
        [1000, 0],
        [1000, 400],
        [0, 400],
      ],
    },
  ]),
);

function createPoi(id: string, eastM: number, northM: number, overrides: Partial<Poi>): Poi {
  const accessPoint = getCoordinate(eastM, northM);
  return {
    ...loadParkData().pois[0],
    ...accessPoint,
    id,
    accessPoint,
    category: 'other',
    facilities: [],
    reservation: 'none',
    transitStop: null,
    ...overrides,
  };
}

function createStop(id: string, eastM: number, isSeasonal: boolean): Poi {
  return createPoi(id, eastM, 0, {
    transitStop: { stopId: id, lines: [], isSeasonal, isGateway: false },
  });
}

function findNearestIds(pois: Poi[]): string[] | undefined {
  return findNearestAmenities(engine, pois, getCoordinate(0, 0))?.map(({ poi }) => poi.id);
}

it('ranks by trail distance, not by the straight line', () => {
  const pois = [
    createPoi('across', 0, 400, { facilities: ['toilet'] }),
    createPoi('along', 900, 0, { facilities: ['toilet'] }),
  ];
  expect(findNearestIds(pois)).toEqual(['along']);
});

it('skips a site that must be reserved', () => {
  const pois = [
    createPoi('rental', 100, 0, { facilities: ['campfire'], reservation: 'required' }),
    createPoi('public', 900, 0, { facilities: ['campfire'] }),
  ];
  expect(findNearestIds(pois)).toEqual(['public']);
});

it('follows a seasonal stop with a year-round one', () => {
  const pois = [
    createStop('seasonal', 100, true),
    createStop('also-seasonal', 200, true),
    createStop('year-round', 900, false),
  ];
  expect(findNearestIds(pois)).toEqual(['seasonal', 'year-round']);
});

it('offers one stop if the nearest runs all year', () => {
  expect(
    findNearestIds([createStop('year-round', 100, false), createStop('seasonal', 200, true)]),
  ).toEqual(['year-round']);
});

it('returns null off the network', () => {
  expect(findNearestAmenities(engine, [], getCoordinate(500, 200))).toBeNull();
});

it('finds every type from each parking place of the real park', () => {
  const { pois } = loadParkData();
  for (const { accessPoint } of pois.filter(({ category }) => category === 'parking')) {
    const types = findNearestAmenities(getRoutingEngine(), pois, accessPoint)?.map(
      ({ type }) => type,
    );
    expect(new Set(types)).toEqual(new Set(AMENITY_TYPES));
  }
});
