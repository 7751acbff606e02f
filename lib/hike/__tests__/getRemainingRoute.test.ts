import {
  createTestPark,
  getCoordinate,
  MARKED_TRAIL_ID,
} from '@/lib/routing/__tests__/createTestPark';
import { createRoutingEngine } from '@/lib/routing/createRoutingEngine';

import { getRemainingRoute } from '../getRemainingRoute';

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

it('gives the time along trails and the unmarked distance', () => {
  expect(getRemainingRoute(engine, getCoordinate(0, 0), TRAIL_END, PACE_KMH)).toMatchObject({
    status: 'ok',
    movingMinutes: expect.closeTo(25, 1),
    unmarkedDistanceM: expect.closeTo(500, 0),
  });
});

it('points to the trail from 149 m away', () => {
  expect(getRemainingRoute(engine, getCoordinate(500, 149), TRAIL_END, PACE_KMH)).toMatchObject({
    status: 'ok',
    lineToTrail: { distanceM: expect.closeTo(149, 0), compassPoint: 'south' },
  });
});

it('gives only the straight line from 151 m away', () => {
  expect(getRemainingRoute(engine, getCoordinate(1500, -151), TRAIL_END, PACE_KMH)).toEqual({
    status: 'off_trail',
    lineToTarget: { distanceM: expect.closeTo(151, 0), compassPoint: 'north' },
  });
});

it('reports a path that does not join the destination', () => {
  expect(getRemainingRoute(engine, getCoordinate(0, 1000), TRAIL_END, PACE_KMH).status).toBe(
    'disconnected',
  );
});

it.each([
  [1471, 0, 'arrived'],
  [1469, 0, 'ok'],
  [1500, 100, 'ok'],
])('at %d m east and %d m north is %s', (eastM, northM, expectedStatus) => {
  expect(getRemainingRoute(engine, getCoordinate(eastM, northM), TRAIL_END, PACE_KMH).status).toBe(
    expectedStatus,
  );
});

it('arrives at the access point of a POI that lies off the trail', () => {
  const lake = { ...getCoordinate(1500, 300), accessPoint: TRAIL_END };
  expect(getRemainingRoute(engine, TRAIL_END, lake, PACE_KMH)).toEqual({
    status: 'arrived',
    lineToTarget: { distanceM: expect.closeTo(300, 0), compassPoint: 'north' },
  });
});
