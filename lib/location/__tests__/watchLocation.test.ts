import { createFakeLocation, type FakeLocation } from '@/dev/location.fake';
import { createFix } from '@/dev/testing/hikeFixtures';
import { getCoordinate } from '@/lib/routing/__tests__/createTestPark';

import type { LocationUpdateMode } from '../types';
import { isUpdateDue } from '../updatePolicy';
import { FIRST_FIX_TIMEOUT_MS, RETRY_DELAY_MS, watchLocation } from '../watchLocation';

let location: FakeLocation;
let updateTimesMs: number[];
const onTimeout = jest.fn();

function startWatch(mode: LocationUpdateMode = 'normal'): () => void {
  return watchLocation(location, mode, {
    onUpdate: (fix) => updateTimesMs.push(fix.timestampMs),
    onTimeout,
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  onTimeout.mockClear();
  updateTimesMs = [];
  location = createFakeLocation();
  location.controls.setState({ permission: 'precise', position: getCoordinate(0, 0) });
});

it.each([
  ['normal', [0, 10, 20, 30, 40, 50, 60]],
  ['power_saving', [0, 30, 60]],
] as const)('in %s mode, throttles one fix a second to the seconds %j', (mode, expectedSeconds) => {
  startWatch(mode);
  jest.advanceTimersByTime(60_000);
  expect(updateTimesMs.map((timeMs) => timeMs / 1000)).toEqual(expectedSeconds);
});

it.each([
  ['normal', 19, 1],
  ['normal', 21, 2],
  ['power_saving', 100, 1],
] as const)(
  'in %s mode, a move of %d m within the interval makes %d updates',
  (mode, eastM, expectedCount) => {
    startWatch(mode);
    location.controls.setState({ position: getCoordinate(eastM, 0) });
    expect(updateTimesMs).toHaveLength(expectedCount);
  },
);

it('accepts a fix that the system delivers slightly early', () => {
  expect(isUpdateDue(createFix(), createFix({ timestampMs: 29_800 }), 'power_saving')).toBe(true);
});

it('keeps updating after the clock is set back', () => {
  expect(isUpdateDue(createFix({ timestampMs: 3_600_000 }), createFix(), 'normal')).toBe(true);
});

it('times out when no first fix arrives', () => {
  location.controls.setState({ position: null });
  startWatch();
  jest.advanceTimersByTime(FIRST_FIX_TIMEOUT_MS);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

it('does not time out after a first fix', () => {
  startWatch();
  jest.advanceTimersByTime(FIRST_FIX_TIMEOUT_MS);
  expect(onTimeout).not.toHaveBeenCalled();
});

it('replaces a failed watch', async () => {
  location.controls.setState({ isFailing: true });
  startWatch();
  location.controls.setState({ isFailing: false });
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(updateTimesMs).toEqual([RETRY_DELAY_MS]);
});

it('leaves the GPS off when it is stopped while a retry is scheduled', async () => {
  location.controls.setState({ isFailing: true });
  const stopWatch = startWatch();
  await jest.advanceTimersByTimeAsync(0);
  location.controls.setState({ isFailing: false });
  stopWatch();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(location.controls.getState().watchMode).toBeNull();
});
