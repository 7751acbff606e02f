import { createFakeTiles } from '@/dev/tiles.fake';

import { probeProvider } from '../probeProvider';
import { TILE_REQUEST_TIMEOUT_MS } from '../runTileRequests';
import { TILE_PROVIDERS } from '../tileProviders';
import { parseTileSource } from '../tileSource';

const TILE_URL = 'https://tiles.example.org/v1/{z}/{x}/{y}.pbf';

beforeEach(() => void jest.useFakeTimers());

test("a probe fetches the TileJSON and Haukkalampi's tile", async () => {
  const tiles = createFakeTiles();
  tiles.controls.setState({ availability: 'available', tileUrl: TILE_URL });
  expect(await probeProvider(tiles, TILE_PROVIDERS.vector)).toEqual({
    tileUrls: [TILE_URL],
    maxZoom: 14,
  });
  expect(tiles.controls.getState().requestedUrls).toEqual([
    TILE_PROVIDERS.vector.tileJsonUrl,
    'https://tiles.example.org/v1/14/9307/4729.pbf',
  ]);
});

test.each(['unreachable', 'tiles_fail', 'unresponsive'] as const)(
  'a probe fails with availability=%s',
  async (availability) => {
    const tiles = createFakeTiles();
    tiles.controls.setState({ availability });
    const result = probeProvider(tiles, TILE_PROVIDERS.vector);
    await jest.advanceTimersByTimeAsync(TILE_REQUEST_TIMEOUT_MS);
    expect(await result).toBeNull();
  },
);

test('a probe fails on a document that is no TileJSON', async () => {
  const tiles = { fetchJson: async () => ({ login: 'required' }), probeTile: jest.fn() };
  expect(await probeProvider(tiles, TILE_PROVIDERS.vector)).toBeNull();
});

test('a timeout aborts the open request', async () => {
  const fetchJson = jest.fn((_url: string, _signal: AbortSignal) => new Promise(() => {}));
  void probeProvider({ fetchJson, probeTile: jest.fn() }, TILE_PROVIDERS.vector);
  await jest.advanceTimersByTimeAsync(TILE_REQUEST_TIMEOUT_MS);
  expect(fetchJson.mock.calls[0][1].aborted).toBe(true);
});

test('a relative tile template resolves against the TileJSON URL', () => {
  const source = parseTileSource(
    { tiles: ['/sat/{z}/{x}/{y}'] },
    'https://example.org/a/tiles.json',
  );
  expect(source.tileUrls).toEqual(['https://example.org/sat/{z}/{x}/{y}']);
});
