import * as fc from 'fast-check';

import { createLocalPath, offsetPosition, simulateWalk } from '@/dev/testing/simulateWalk';
import { runInSlices } from '@/lib/async/runInSlices';
import { getDurationWithBreaksMs } from '@/lib/daylight/getLatestStart';
import { getSunset } from '@/lib/daylight/getSunset';
import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { getCoordinateAtDistance } from '@/lib/geo/linearReferencing';
import type { Coordinate } from '@/lib/geo/types';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import type { RoutingEngine } from '@/lib/routing/types';

import { createReturnPlan } from '../createReturnPlan';
import { findWayToRoute } from '../findWayToRoute';
import { createFollowedRoute } from '../followedRoute';
import { applyFix, createFollowState } from '../followState';
import { findWayToStart, getTurnaround } from '../getTurnaround';

const PACE_KMH = 4.5;
const MINUTE_MS = 60_000;
const SUNSET_MS = getSunset(new Date('2026-12-21T12:00:00+02:00')).getTime();
const engine = getRoutingEngine();
const emptyEngine: RoutingEngine = { ...engine, snapToNetwork: () => null, searchFrom: () => null };
const { geometry } = findTrail(loadParkData(), 'korpinkierros')!;
/** Two hours of level walking. */
const LINE = createLocalPath([
  [0, 0],
  [9000, 0],
]);

async function planWalk(routingEngine: RoutingEngine, path: Coordinate[]) {
  const plan = await runInSlices(createReturnPlan(routingEngine, createFollowedRoute(path), 0));
  function getTurnaroundAt(position: Coordinate, timestampMs: number, nowMs = timestampMs) {
    const state = applyFix(
      createFollowState({ name: 'Walk', path }, timestampMs),
      { ...position, accuracyM: 5, timestampMs },
      [],
    );
    return getTurnaround(state, plan, findWayToStart(state, plan, null), PACE_KMH, nowMs);
  }
  return { plan, getTurnaroundAt };
}

describe('the turnaround time', () => {
  test('is a third of the way to sunset on a straight walk, as the way back may take twice as long', async () => {
    const { getTurnaroundAt } = await planWalk(emptyEngine, LINE);
    const startMs = SUNSET_MS - 180 * MINUTE_MS;
    const minutes = (getTurnaroundAt(LINE[0], startMs)!.timeMs - startMs) / MINUTE_MS;
    expect(minutes).toBeGreaterThan(50);
    expect(minutes).toBeLessThanOrEqual(60);
  });

  test('holds for a hiker who walks on around Korpinkierros with the app in the background', async () => {
    const { plan, getTurnaroundAt } = await planWalk(engine, geometry);
    const fixes = simulateWalk(geometry, { intervalS: 60 });
    fc.assert(
      fc.property(
        fc.integer({ min: 10, max: 300 }),
        fc.double({ min: 0, max: 0.75, noNaN: true }),
        (daylightMinutes, paceFraction) => {
          const startMs = SUNSET_MS - daylightMinutes * MINUTE_MS;
          const { timeMs } = getTurnaroundAt(geometry[0], startMs)!;
          const walkedMinutes = (Math.max(timeMs - startMs, 0) / MINUTE_MS) * paceFraction;
          const fix = fixes[Math.min(Math.floor(walkedMinutes), fixes.length - 1)];
          const wayBackMinutes = estimateMovingMinutes(
            plan.findWayToStart(fix, fix.trueDistanceM),
            PACE_KMH,
          );
          expect(timeMs + getDurationWithBreaksMs(wayBackMinutes)).toBeLessThanOrEqual(SUNSET_MS);
        },
      ),
      { seed: 1 },
    );
  });

  test.each([
    [100, 'upcoming'],
    [30, 'due'],
    [-1, 'after_sunset'],
  ])('%i minutes before sunset, without a new fix, is %s', async (minutes, status) => {
    const { getTurnaroundAt } = await planWalk(emptyEngine, LINE);
    expect(
      getTurnaroundAt(LINE[0], SUNSET_MS - 120 * MINUTE_MS, SUNSET_MS - minutes * MINUTE_MS)
        ?.status,
    ).toBe(status);
  });

  test('is before sunrise for a hiker who is still out after midnight', async () => {
    const { getTurnaroundAt } = await planWalk(emptyEngine, LINE);
    const timestampMs = Date.parse('2026-12-22T00:10:00+02:00');
    expect(getTurnaroundAt(LINE[0], timestampMs)?.status).toBe('before_sunrise');
  });

  test("is unknown while the last position is yesterday's", async () => {
    const { getTurnaroundAt } = await planWalk(emptyEngine, LINE);
    const nextMorningMs = Date.parse('2026-12-22T10:00:00+02:00');
    expect(getTurnaroundAt(LINE[0], SUNSET_MS, nextMorningMs)).toBeNull();
  });
});

describe('the way to the start', () => {
  test('is the route that prefers marked trails and roads', async () => {
    const { plan } = await planWalk(engine, geometry);
    const expected = engine.measureRoute(geometry[250], geometry[0], { preference: 'marked' });
    const { distanceM, ascentM } = plan.findWayToStart(geometry[250], 0);
    expect(expected).toMatchObject({
      distanceM: expect.closeTo(distanceM),
      ascentM: expect.closeTo(ascentM),
    });
  });

  test('retraces the route where there are no trails', async () => {
    const { plan } = await planWalk(emptyEngine, LINE);
    const { path, distanceM } = plan.findWayToStart(offsetPosition(LINE[0], 700, 0), 700);
    expect(distanceM).toBeCloseTo(700, 0);
    expect(path[path.length - 1]).toEqual(LINE[0]);
  });

  test('includes the way to the route for a hiker who has strayed from all trails', async () => {
    const { plan } = await planWalk(emptyEngine, LINE);
    const { distanceM } = plan.findWayToStart(offsetPosition(LINE[0], 700, 400), 700);
    expect(distanceM).toBeCloseTo(1100, 0);
  });
});

describe('the way to the route', () => {
  test('runs back along the trail that the hiker strayed onto', () => {
    const route = createFollowedRoute(geometry.slice(0, 20));
    const whole = createFollowedRoute(geometry);
    const position = getCoordinateAtDistance(geometry, whole.distancesM, route.lengthM + 150);
    const way = findWayToRoute(engine, route, position, route.lengthM);
    expect(way.isAlongTrails).toBe(true);
    expect(getDistanceM(way.path[way.path.length - 1], geometry[19])).toBeLessThan(10);
  });

  test('is a straight line where there are no trails', () => {
    const way = findWayToRoute(
      emptyEngine,
      createFollowedRoute(LINE),
      offsetPosition(LINE[0], 500, 200),
      500,
    );
    expect(way).toMatchObject({
      isAlongTrails: false,
      distanceM: expect.closeTo(200, 0),
      bearingDeg: expect.closeTo(180, 0),
    });
  });
});
