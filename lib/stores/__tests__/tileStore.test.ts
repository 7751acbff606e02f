import { createFakeTiles, type FakeTilesState } from '@/dev/tiles.fake';
import type { Services } from '@/lib/services/Services';
import { FIRST_RETRY_DELAY_MS, MAX_PROBE_DELAY_MS } from '@/lib/tiles/getProbeDelayMs';
import { TILE_PROVIDERS } from '@/lib/tiles/tileProviders';

import { tileStore } from '../tileStore';

const HOUR_MS = 3_600_000;

async function startProbing(availability: FakeTilesState['availability']) {
  const tiles = createFakeTiles();
  tiles.controls.setState({ availability });
  const store = tileStore.getStore({ tiles } as Partial<Services> as Services);
  const stopProbing = store.getState().startProbing(TILE_PROVIDERS.vector);
  await jest.advanceTimersByTimeAsync(0);
  return {
    controls: tiles.controls,
    stopProbing,
    getResult: () => store.getState().probeResults.vector,
  };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('tiles return at the first retry after a failure', async () => {
  const { controls, getResult } = await startProbing('unreachable');
  expect(getResult()).toBeNull();
  controls.setState({ availability: 'available' });
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
  expect(getResult()).toMatchObject({ maxZoom: 14 });
});

test('a provider that stops serving tiles is detected', async () => {
  const { controls, getResult } = await startProbing('available');
  controls.setState({ availability: 'tiles_fail' });
  await jest.advanceTimersByTimeAsync(MAX_PROBE_DELAY_MS);
  expect(getResult()).toBeNull();
});

test('an hour of failures makes fewer than 25 requests', async () => {
  const { controls } = await startProbing('unreachable');
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(controls.getState().requestedUrls.length).toBeLessThan(25);
});

test('an unchanged source keeps its identity', async () => {
  const { getResult } = await startProbing('available');
  const firstResult = getResult();
  await jest.advanceTimersByTimeAsync(MAX_PROBE_DELAY_MS);
  expect(getResult()).toBe(firstResult);
});

test('stopping during a probe discards its result and schedules no other', async () => {
  const { controls, stopProbing, getResult } = await startProbing('unresponsive');
  stopProbing();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(getResult()).toBeUndefined();
  expect(controls.getState().requestedUrls).toHaveLength(1);
});
