import * as fc from 'fast-check';

import { loadParkData } from '@/lib/park/loadParkData';
import {
  createTestPark,
  getCoordinate,
  MARKED_TRAIL_ID,
} from '@/lib/routing/__tests__/createTestPark';
import { createRoutingEngine } from '@/lib/routing/createRoutingEngine';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

import { createRemainingRouteFinder } from '../createRemainingRouteFinder';

const PACE_KMH = 4.5;
const TRAIL_END = getCoordinate(1500, 0);

// A marked kilometre, then 500 m of unmarked path that climbs 50 m; and an isolated path.
const engine = createRoutingEngine(
  createTestPark([
    {
      path: [
        [0, 0],
        [1000, 0],
      ],
      trailId: MARKED_TRAIL_ID,
      trailIds: [MARKED_TRAIL_ID],
    },
    {
      path: [
        [1000, 0],
        [1500, 0, 50],
      ],
    },
    {
      path: [
        [0, 1000],
        [500, 1000],
      ],
    },
  ]),
);
const findRemainingRoute = createRemainingRouteFinder(engine, TRAIL_END);

it('gives the time along trails and the unmarked distance', () => {
  expect(findRemainingRoute(getCoordinate(0, 0), PACE_KMH)).toMatchObject({
    status: 'ok',
    movingMinutes: expect.closeTo(25, 1),
    unmarkedDistanceM: expect.closeTo(500, 0),
  });
});

it('points to the trail from 149 m away', () => {
  expect(findRemainingRoute(getCoordinate(500, 149), PACE_KMH)).toMatchObject({
    status: 'ok',
    lineToTrail: { distanceM: expect.closeTo(149, 0), compassPoint: 'south' },
  });
});

it('gives only the straight line from 151 m away', () => {
  expect(findRemainingRoute(getCoordinate(1500, -151), PACE_KMH)).toEqual({
    status: 'off_trail',
    lineToTarget: { distanceM: expect.closeTo(151, 0), compassPoint: 'north' },
  });
});

it('reports a path that does not join the destination', () => {
  expect(findRemainingRoute(getCoordinate(0, 1000), PACE_KMH).status).toBe('disconnected');
});

it.each([
  [1471, 0, 'arrived'],
  [1469, 0, 'ok'],
  [1500, 100, 'ok'],
])('at %d m east and %d m north is %s', (eastM, northM, expectedStatus) => {
  expect(findRemainingRoute(getCoordinate(eastM, northM), PACE_KMH).status).toBe(expectedStatus);
});

it('arrives at the access point of a POI that lies off the trail', () => {
  const lake = { ...getCoordinate(1500, 300), accessPoint: TRAIL_END };
  expect(createRemainingRouteFinder(engine, lake)(TRAIL_END, PACE_KMH)).toEqual({
    status: 'arrived',
    lineToTarget: { distanceM: expect.closeTo(300, 0), compassPoint: 'north' },
  });
});

it('does not call the hiker off trail when only the target is', () => {
  const findRoute = createRemainingRouteFinder(engine, getCoordinate(1500, 300));
  expect(findRoute(getCoordinate(0, 0), PACE_KMH).status).toBe('disconnected');
});

it('gives the same figures as Measure for any sequence of positions in the park', () => {
  const { pois, trails } = loadParkData();
  const parkEngine = getRoutingEngine();
  const vertices = trails.flatMap(({ geometry }) => geometry);
  const vertexIndices = fc.array(fc.nat(vertices.length - 1), { minLength: 5 });
  fc.assert(
    fc.property(fc.constantFrom(...pois), vertexIndices, (poi, indices) => {
      const findRoute = createRemainingRouteFinder(parkEngine, poi);
      for (const index of indices) {
        const remaining = findRoute(vertices[index], PACE_KMH);
        if (remaining.status === 'arrived') continue;
        const expected = parkEngine.measureRoute(vertices[index], poi.accessPoint);
        expect(remaining).toMatchObject(
          expected.status === 'ok'
            ? {
                route: {
                  distanceM: expect.closeTo(expected.distanceM),
                  ascentM: expect.closeTo(expected.ascentM),
                },
              }
            : expected,
        );
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});
