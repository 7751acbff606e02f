import { TILE_USER_AGENT } from '@/lib/tiles/tileProviders';

import { createTileService } from '../createTileService';

const REQUEST_URL = 'https://tiles.example.org/tiles.json';
const { signal } = new AbortController();
const fetchMock = jest.fn();

beforeEach(() => {
  fetchMock.mockReset();
  globalThis.fetch = fetchMock;
});

test('fetchJson returns the parsed body', async () => {
  fetchMock.mockResolvedValue({ ok: true, json: async () => ({ maxzoom: 14 }) });
  expect(await createTileService().fetchJson(REQUEST_URL, signal)).toEqual({ maxzoom: 14 });
});

test('a request bypasses the HTTP cache, names the app and can be aborted', async () => {
  fetchMock.mockResolvedValue({ ok: true, arrayBuffer: async () => new ArrayBuffer(0) });
  await createTileService().probeTile(REQUEST_URL, signal);
  expect(fetchMock).toHaveBeenCalledWith(REQUEST_URL, {
    headers: { 'Cache-Control': 'no-cache', 'User-Agent': TILE_USER_AGENT },
    signal,
  });
});

test('an error status rejects', async () => {
  fetchMock.mockResolvedValue({ ok: false, status: 429 });
  await expect(createTileService().probeTile(REQUEST_URL, signal)).rejects.toThrow('status=429');
});

test('probeTile rejects when the body fails after the headers', async () => {
  fetchMock.mockResolvedValue({ ok: true, arrayBuffer: () => Promise.reject(new Error('reset')) });
  await expect(createTileService().probeTile(REQUEST_URL, signal)).rejects.toThrow('reset');
});
