import * as fc from 'fast-check';

import { LINE, SQUARE } from '@/dev/testing/followFixtures';
import {
  getMaxErrorM,
  getStateProgressM,
  replayFixes,
  replayWalk,
  walkOffsets,
} from '@/dev/testing/replayFixes';
import { createLocalPath, offsetPosition, simulateWalk } from '@/dev/testing/simulateWalk';
import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { roundMinutes } from '@/lib/estimates/roundMinutes';

import { canReverse, reverseDirection } from '../followState';
import { getRoutePosition } from '../getRoutePosition';
import { progressSchema } from '../types';

describe('field cases', () => {
  test("a first fix nearer a loop's last vertex leaves the whole loop", () => {
    const openSquare = createLocalPath([
      [0, 0],
      [0, 500],
      [500, 500],
      [500, 0],
      [20, 0],
    ]);
    const { state } = replayWalk(openSquare, [
      [25, 0],
      [24, 0],
    ]);
    expect(state.progress.status).toBe('on_route');
    expect(getStateProgressM(state)).toBeLessThan(10);
  });

  test('a stretch that is walked twice matches the right pass', () => {
    const outAndBack = createLocalPath([
      [0, 0],
      [1000, 0],
      [0, 0],
    ]);
    const fixes = simulateWalk(outAndBack, { noiseM: 10 });
    expect(getMaxErrorM(replayFixes(outAndBack, fixes).progressesM, fixes)).toBeLessThan(100);
  });

  test('progress follows a hiker who leaves and rejoins further on', () => {
    const { state } = replayWalk(SQUARE, [
      [0, 0],
      [0, 250],
      [500, 250],
      [500, 150],
    ]);
    expect(state.progress.status).toBe('on_route');
    expect(getStateProgressM(state)).toBeCloseTo(1350, -1);
  });

  test('between two paths 25 m apart, 15 m of noise moves the time left by one step at most', () => {
    const hairpin = createLocalPath([
      [0, 0],
      [1500, 0],
      [1500, 25],
      [0, 25],
    ]);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000 }), (seed) => {
        const { state, progressesM } = replayFixes(
          hairpin,
          simulateWalk(hairpin, { seed, noiseM: 15 }),
        );
        const minutes = progressesM.map((progressM) =>
          roundMinutes(
            estimateMovingMinutes({ distanceM: state.route.lengthM - progressM, ascentM: 0 }, 4.5),
          ),
        );
        const steps = minutes.slice(1).map((value, index) => Math.abs(value - minutes[index]));
        expect(Math.max(...steps)).toBeLessThanOrEqual(5);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('one outlier fix raises no alert', () => {
    const fixes = walkOffsets([
      [0, 0],
      [1000, 0],
    ]);
    fixes[30] = offsetPosition(fixes[30], 0, 300);
    expect(replayFixes(LINE, fixes).events).toEqual([]);
  });

  test('one outlier fix onto another part of the route does not move the progress', () => {
    const fixes = walkOffsets([
      [0, 0],
      [0, 400],
    ]);
    fixes[20] = offsetPosition(fixes[20], 500, 0);
    expect(getMaxErrorM(replayFixes(SQUARE, fixes).progressesM, fixes)).toBeLessThan(20);
  });

  test.each([10, 30])('a real wrong turn raises one alert, with a fix every %i s', (intervalS) => {
    const fixes = walkOffsets(
      [
        [0, 0],
        [500, 0],
        [500, 600],
      ],
      { intervalS, noiseM: 15 },
    );
    expect(replayFixes(LINE, fixes).events).toEqual(['wrong_turn']);
  });
});

describe('direction', () => {
  test('joining a route at its far end follows it backwards', () => {
    const { state } = replayWalk(LINE, [
      [2000, 0],
      [1950, 0],
    ]);
    expect(getStateProgressM(state)).toBeCloseTo(50, 0);
    expect(state.session.originDistanceM).toBe(state.route.lengthM);
  });

  test('turning round is announced once, and progress follows', () => {
    const { state, events } = replayWalk(LINE, [
      [0, 0],
      [600, 0],
      [300, 0],
    ]);
    expect(events).toEqual(['direction_change']);
    expect(getStateProgressM(state)).toBeCloseTo(1700, -1);
  });

  test("reversing at a loop's start keeps the whole loop", () => {
    const reversed = reverseDirection(
      replayWalk(SQUARE, [
        [0, 0],
        [0, 1],
      ]).state,
    );
    expect(getRoutePosition(reversed.route, reversed.progress).isReversed).toBe(true);
    expect(getStateProgressM(reversed)).toBeLessThan(10);
  });

  test.each([
    ['a line at its start', LINE, 0, false],
    ['a line halfway', LINE, 80, true],
    ['a loop at its start', SQUARE, 0, true],
    ['a loop just past its start', SQUARE, 12, false],
  ])('whether %s can be reversed', (_, path, fixIndex, expected) => {
    const { state } = replayFixes(path, simulateWalk(path).slice(0, fixIndex + 1));
    expect(canReverse(state)).toBe(expected);
  });
});

test('walking to the route raises no alert', () => {
  expect(
    replayWalk(LINE, [
      [0, 600],
      [0, 100],
    ]).events,
  ).toEqual([]);
});

test('inaccurate fixes raise no alert', () => {
  const fixes = walkOffsets([
    [0, 0],
    [0, 400],
  ]).map((fix, index) => ({ ...fix, accuracyM: index === 0 ? 5 : 200 }));
  expect(replayFixes(LINE, fixes).events).toEqual([]);
});

test('a route of no length has a progress that can be stored', () => {
  const { state } = replayWalk(
    [LINE[0], LINE[0]],
    [
      [0, 0],
      [0, 20],
    ],
  );
  expect(progressSchema.parse(state.progress).hypotheses).not.toEqual([]);
});
