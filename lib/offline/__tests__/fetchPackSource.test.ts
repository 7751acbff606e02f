import type { TileService } from '@/lib/services/TileService';
import { TILE_PROVIDERS } from '@/lib/tiles/tileProviders';

import { fetchPackSource } from '../fetchPackSource';

const { vector, satellite } = TILE_PROVIDERS;
const { signal } = new AbortController();

function createTiles(documentsByUrl: Record<string, unknown>): TileService {
  return { fetchJson: async (url) => documentsByUrl[url], probeTile: jest.fn() };
}

test("the tile URLs come from the pack style's source of the provider's type", async () => {
  const tiles = createTiles({
    [vector.packStyleUrl]: {
      sources: {
        relief: { type: 'raster', tiles: ['https://example.org/relief/{z}/{x}/{y}'] },
        planet: { type: 'vector', url: 'https://example.org/backup' },
      },
    },
    'https://example.org/backup': {
      tiles: ['https://example.org/backup/v2/{z}/{x}/{y}'],
      maxzoom: 14,
    },
  });
  expect((await fetchPackSource(tiles, vector, signal)).tileUrls).toEqual([
    'https://example.org/backup/v2/{z}/{x}/{y}',
  ]);
});

test('an inline source is limited to its first template and the downloaded zoom levels', async () => {
  const templates = ['https://a.example.org/{z}/{x}/{y}', 'https://b.example.org/{z}/{x}/{y}'];
  const tiles = createTiles({
    [satellite.packStyleUrl]: {
      sources: { imagery: { type: 'raster', tiles: templates, maxzoom: 19 } },
    },
  });
  expect(await fetchPackSource(tiles, satellite, signal)).toEqual({
    tileUrls: [templates[0]],
    maxZoom: satellite.packMaxZoom,
  });
});

test('a style without a matching source rejects', async () => {
  const tiles = createTiles({ [vector.packStyleUrl]: { sources: {} } });
  await expect(fetchPackSource(tiles, vector, signal)).rejects.toThrow('type=vector');
});
