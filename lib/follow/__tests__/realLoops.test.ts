import { getMaxErrorM, getStateProgressM, replayFixes } from '@/dev/testing/replayFixes';
import { simulateWalk } from '@/dev/testing/simulateWalk';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { findPoi } from '@/lib/park/findPoi';
import { findTrail } from '@/lib/park/findTrail';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { loadParkData } from '@/lib/park/loadParkData';

const park = loadParkData();
const korpinkierros = findTrail(park, 'korpinkierros')!;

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
        expect(getMaxErrorM(progressesM, fixes)).toBeLessThan(150);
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
