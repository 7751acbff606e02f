import * as fc from 'fast-check';

import {
  createLocalPath,
  offsetPosition,
  simulateWalk,
  type WalkOptions,
} from '@/dev/testing/simulateWalk';
import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { roundMinutes } from '@/lib/estimates/roundMinutes';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { Coordinate } from '@/lib/geo/types';
import { findPoi } from '@/lib/park/findPoi';
import { findTrail } from '@/lib/park/findTrail';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import type { Poi } from '@/lib/park/types';

import { detectFollowEvent, type FollowEvent } from '../detectFollowEvent';
import {
  applyFix,
  canReverse,
  createFollowState,
  reverseDirection,
  type FollowState,
} from '../followState';
import { getRoutePosition } from '../getRoutePosition';
import { getProgressM } from '../hypotheses';
import { progressSchema } from '../types';
import type { FollowFix } from '../updateProgress';

const park = loadParkData();
const korpinkierros = findTrail(park, 'korpinkierros')!;
const LINE = createLocalPath([
  [0, 0],
  [2000, 0],
]);
const SQUARE = createLocalPath([
  [0, 0],
  [0, 500],
  [500, 500],
  [500, 0],
  [0, 0],
]);

function getStateProgressM({ route, progress }: FollowState): number {
  return getProgressM(route, getRoutePosition(route, progress));
}

/** Follows `path` through `fixes`. */
function replayFixes(
  path: readonly Coordinate[],
  fixes: readonly FollowFix[],
  pois: readonly Poi[] = [],
) {
  let state = createFollowState({ name: 'Walk', path }, 0);
  const events: FollowEvent[] = [];
  const states = fixes.map((fix) => {
    const previous = state;
    state = applyFix(state, fix, pois);
    const event = detectFollowEvent(previous, state);
    if (event) events.push(event);
    return state;
  });
  return { state, events, progressesM: states.map(getStateProgressM) };
}

function walkOffsets(offsets: Parameters<typeof createLocalPath>[0], options?: WalkOptions) {
  return simulateWalk(createLocalPath(offsets), options);
}

function getMaxErrorM(
  progressesM: readonly number[],
  fixes: readonly { trueDistanceM: number }[],
): number {
  return Math.max(
    ...fixes.map(({ trueDistanceM }, index) => Math.abs(progressesM[index] - trueDistanceM)),
  );
}

describe('field cases', () => {
  test("a first fix nearer a loop's last vertex leaves the whole loop", () => {
    const openSquare = createLocalPath([
      [0, 0],
      [0, 500],
      [500, 500],
      [500, 0],
      [20, 0],
    ]);
    const { state } = replayFixes(
      openSquare,
      walkOffsets([
        [25, 0],
        [24, 0],
      ]),
    );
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
    const { state } = replayFixes(
      SQUARE,
      walkOffsets([
        [0, 0],
        [0, 250],
        [500, 250],
        [500, 150],
      ]),
    );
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

  test('one wild fix raises no alert', () => {
    const fixes = walkOffsets([
      [0, 0],
      [1000, 0],
    ]);
    fixes[30] = offsetPosition(fixes[30], 0, 300);
    expect(replayFixes(LINE, fixes).events).toEqual([]);
  });

  test('one wild fix onto another part of the route does not move the progress', () => {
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

describe.each(
  park.trails.filter((trail) => trail.isLoop && isMarkedTrail(trail)).map(({ id }) => id),
)('noisy walks around %s', (id) => {
  const { geometry } = findTrail(park, id)!;

  test.each([
    ['forwards', geometry, 10],
    ['backwards', [...geometry].reverse(), 10],
    ['on low battery', geometry, 30],
  ])(
    '%s: progress stays with the hiker, who arrives without a false alert',
    (_, walkedPath, intervalS) => {
      for (const seed of [1, 2, 3]) {
        const fixes = simulateWalk(walkedPath, { seed, intervalS, noiseM: 12 });
        const { events, progressesM } = replayFixes(geometry, fixes, park.pois);
        expect(events).toEqual(['arrival']);
        // Near the start, the direction is still open.
        const startIndex = fixes.findIndex(({ trueDistanceM }) => trueDistanceM > 250);
        expect(getMaxErrorM(progressesM.slice(startIndex), fixes.slice(startIndex))).toBeLessThan(
          150,
        );
      }
    },
  );
});

describe('with the app in the background', () => {
  const fixes = simulateWalk(korpinkierros.geometry, { noiseM: 5 });

  test("the first fix back on Korpinkierros's stem matches the return pass", () => {
    const lastFix = fixes[fixes.length - 30];
    const { state } = replayFixes(korpinkierros.geometry, [...fixes.slice(0, 50), lastFix]);
    expect(Math.abs(getStateProgressM(state) - lastFix.trueDistanceM)).toBeLessThan(30);
  });

  test('a long break on the stem stays on the outbound pass', () => {
    const afterBreak = { ...fixes[30], timestampMs: 2 * 3_600_000 };
    const { state } = replayFixes(korpinkierros.geometry, [...fixes.slice(0, 31), afterBreak]);
    expect(getStateProgressM(state)).toBeLessThan(500);
  });

  test('a long wait at the start is not an arrival', () => {
    const { state } = replayFixes(korpinkierros.geometry, [
      fixes[0],
      { ...fixes[0], timestampMs: 2 * 3_600_000 },
    ]);
    expect(state.progress.status).toBe('on_route');
  });
});

describe('direction', () => {
  test('joining a route at its far end follows it backwards', () => {
    const { state } = replayFixes(
      LINE,
      walkOffsets([
        [2000, 0],
        [1950, 0],
      ]),
    );
    expect(getStateProgressM(state)).toBeCloseTo(50, 0);
    expect(state.session.originDistanceM).toBe(state.route.lengthM);
  });

  test('turning round is announced once, and progress follows', () => {
    const { state, events } = replayFixes(
      LINE,
      walkOffsets([
        [0, 0],
        [600, 0],
        [300, 0],
      ]),
    );
    expect(events).toEqual(['direction_change']);
    expect(getStateProgressM(state)).toBeCloseTo(1700, -1);
  });

  test("reversing at a loop's start keeps the whole loop", () => {
    const reversed = reverseDirection(
      replayFixes(
        SQUARE,
        walkOffsets([
          [0, 0],
          [0, 1],
        ]),
      ).state,
    );
    expect(getRoutePosition(reversed.route, reversed.progress).isReversed).toBe(true);
    expect(getStateProgressM(reversed)).toBeLessThan(10);
  });

  test('a route that is not a loop cannot be reversed at its start', () => {
    expect(
      canReverse(
        replayFixes(
          LINE,
          walkOffsets([
            [0, 0],
            [50, 0],
          ]),
        ).state,
      ),
    ).toBe(false);
  });
});

test('Korpinkierros joined at Siikaniemi is a whole loop that ends there', () => {
  const { accessPoint } = findPoi(park, 'siikaniemi-parking')!;
  const [nearest] = [...korpinkierros.geometry].sort(
    (a, b) => getDistanceM(a, accessPoint) - getDistanceM(b, accessPoint),
  );
  const { state } = replayFixes(
    korpinkierros.geometry,
    [{ ...nearest, accuracyM: 5, timestampMs: 0 }],
    park.pois,
  );
  expect(getStateProgressM(state)).toBeCloseTo(0);
  expect(state.route.lengthM).toBeCloseTo(korpinkierros.lengthM, 0);
  expect(getDistanceM(state.route.path[0], nearest)).toBeLessThan(1);
});

test('walking to the route raises no alert', () => {
  expect(
    replayFixes(
      LINE,
      walkOffsets([
        [0, 600],
        [0, 100],
      ]),
    ).events,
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
  const { state } = replayFixes(
    [LINE[0], LINE[0]],
    walkOffsets([
      [0, 0],
      [0, 20],
    ]),
  );
  expect(progressSchema.parse(state.progress).hypotheses).not.toEqual([]);
});
