import { loadParkData } from '@/lib/park/loadParkData';
import { getTileCoordinate } from '@/lib/tiles/getTileCoordinate';
import { TILE_PROVIDERS } from '@/lib/tiles/tileProviders';

import { PACK_BOUNDS, PACK_MIN_ZOOM } from '../packRegion';

const MAX_TILES_PER_DOWNLOAD = 3000;
const [WEST, SOUTH, EAST, NORTH] = PACK_BOUNDS;

function countPackTiles(maxZoom: number): number {
  let tileCount = 0;
  for (let zoom = PACK_MIN_ZOOM; zoom <= maxZoom; zoom++) {
    const first = getTileCoordinate({ lat: NORTH, lon: WEST }, zoom);
    const last = getTileCoordinate({ lat: SOUTH, lon: EAST }, zoom);
    tileCount += (last.x - first.x + 1) * (last.y - first.y + 1);
  }
  return tileCount;
}

test('the bounds contain every routable coordinate and every POI', () => {
  const { graph, pois } = loadParkData();
  const outsidePosition = [...graph.coordinates, ...pois].find(
    ({ lat, lon }) => lon < WEST || lon > EAST || lat < SOUTH || lat > NORTH,
  );
  expect(outsidePosition).toBeUndefined();
});

test.each(Object.values(TILE_PROVIDERS))('the $id pack stays within the tile limit', (provider) => {
  expect(countPackTiles(provider.packMaxZoom)).toBeLessThanOrEqual(MAX_TILES_PER_DOWNLOAD);
});
