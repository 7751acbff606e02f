import { LINE, SQUARE } from '@/dev/testing/followFixtures';
import { getStateProgressM, replayFixes, replayWalk } from '@/dev/testing/replayFixes';
import { createLocalPath, simulateWalk } from '@/dev/testing/simulateWalk';

import { isExpired } from '../followState';

const HOUR_MS = 3_600_000;

test('setting off the wrong way round a loop and correcting it is not an arrival', () => {
  const { state, events } = replayWalk(SQUARE, [
    [0, 0],
    [150, 0],
    [0, 0],
    [0, 300],
  ]);
  expect(events).not.toContain('arrival');
  expect(getStateProgressM(state)).toBeCloseTo(300, -1);
});

test('going back to the car just after the start is not an arrival', () => {
  const { state, events } = replayWalk(LINE, [
    [0, 0],
    [200, 0],
    [0, 0],
    [300, 0],
  ]);
  expect(events).not.toContain('arrival');
  expect(getStateProgressM(state)).toBeCloseTo(300, -1);
});

test('turning round halfway and walking back is an arrival', () => {
  const { state } = replayWalk(LINE, [
    [0, 0],
    [1000, 0],
    [0, 0],
  ]);
  expect(state.progress.status).toBe('arrived');
});

test('a runner arrives', () => {
  const fixes = simulateWalk(SQUARE).map((fix) => ({ ...fix, timestampMs: fix.timestampMs / 2.5 }));
  expect(replayFixes(SQUARE, fixes).events).toEqual(['arrival']);
});

test('fixes away from the route do not keep a walk from expiring', () => {
  const [onRoute, offRoute] = createLocalPath([
    [0, 0],
    [0, 3000],
  ]);
  const { state } = replayFixes(LINE, [
    { ...onRoute, accuracyM: 5, timestampMs: 0 },
    { ...offRoute, accuracyM: 5, timestampMs: 20 * HOUR_MS },
  ]);
  expect(isExpired(state, 23 * HOUR_MS)).toBe(false);
  expect(isExpired(state, 25 * HOUR_MS)).toBe(true);
});
