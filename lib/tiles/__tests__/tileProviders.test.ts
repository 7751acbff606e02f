import { PARK_BOUNDS } from '@/lib/map/parkBounds';

import { getTileCoordinate } from '../getTileCoordinate';
import { TILE_PROVIDERS } from '../tileProviders';

const MAX_TILES_PER_DOWNLOAD = 3000;

function countParkTiles(maxZoom: number): number {
  const [west, south, east, north] = PARK_BOUNDS;
  let tileCount = 0;
  for (let zoom = 0; zoom <= maxZoom; zoom++) {
    const first = getTileCoordinate({ lat: north, lon: west }, zoom);
    const last = getTileCoordinate({ lat: south, lon: east }, zoom);
    tileCount += (last.x - first.x + 1) * (last.y - first.y + 1);
  }
  return tileCount;
}

test.each(Object.values(TILE_PROVIDERS))('the $id pack stays within the tile limit', (provider) => {
  expect(countParkTiles(provider.packMaxZoom)).toBeLessThanOrEqual(MAX_TILES_PER_DOWNLOAD);
});
