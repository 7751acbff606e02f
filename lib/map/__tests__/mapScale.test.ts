import fc from 'fast-check';

import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { Poi } from '@/lib/park/types';

import { CAMERA_OPTIONS } from '../cameraOptions';
import { getScaleBar, MAX_SCALE_BAR_WIDTH } from '../getScaleBar';
import { layOutThumbnail, selectSpacedPois } from '../layOutThumbnail';
import { projectPosition, unprojectPoint, WORLD_SIZE } from '../mercator';
import { PARK_BOUNDS, PARK_CENTER } from '../parkBounds';

const zooms = fc.double({ min: CAMERA_OPTIONS.minZoom, max: CAMERA_OPTIONS.maxZoom, noNaN: true });

describe('getScaleBar', () => {
  test('shows a round distance that fits the bar', () => {
    fc.assert(
      fc.property(zooms, (zoom) => {
        const { distanceM, width } = getScaleBar(zoom);
        expect(String(distanceM)).toMatch(/^[125]0*$/);
        expect(width).toBeLessThanOrEqual(MAX_SCALE_BAR_WIDTH);
      }),
      { seed: 3 },
    );
  });

  test('spans its distance on the ground', () => {
    fc.assert(
      fc.property(zooms, (zoom) => {
        const { distanceM, width } = getScaleBar(zoom);
        const { x, y } = projectPosition(PARK_CENTER);
        const barEnd = unprojectPoint({ x: x + width / (WORLD_SIZE * 2 ** zoom), y });
        expect(getDistanceM(PARK_CENTER, barEnd) / distanceM).toBeCloseTo(1, 2);
      }),
      { seed: 3 },
    );
  });
});

describe('layOutThumbnail', () => {
  const size = { width: 110, height: 120 };

  test('centres the bounds in the box', () => {
    const { x, y } = layOutThumbnail(getBoundsAround(PARK_CENTER, 600), size).toPoint(PARK_CENTER);
    expect([Math.round(x), Math.round(y)]).toEqual([55, 60]);
  });

  test('covers the box with at most four detail tiles for a short loop', () => {
    const { level, tiles } = layOutThumbnail(getBoundsAround(PARK_CENTER, 600), size);
    const corners = [0, size.width].flatMap((x) => [0, size.height].map((y) => ({ x, y })));

    expect(level).toBe('detail');
    expect(tiles.length).toBeLessThanOrEqual(4);
    for (const { x, y } of corners) {
      expect(
        tiles.some(
          (tile) =>
            x >= tile.left &&
            x <= tile.left + tile.size &&
            y >= tile.top &&
            y <= tile.top + tile.size,
        ),
      ).toBe(true);
    }
  });

  test('keeps the lower rank of two POIs that would overlap', () => {
    const pois = [2, 1].map((rank) => ({ ...PARK_CENTER, rank }) as Poi);
    const selected = selectSpacedPois(pois, layOutThumbnail(PARK_BOUNDS, size), 22);
    expect(selected.map(({ poi }) => poi.rank)).toEqual([1]);
  });

  test('uses the overview for the whole park', () => {
    expect(layOutThumbnail(PARK_BOUNDS, size)).toMatchObject({
      level: 'overview',
      tiles: [{ index: 0 }],
    });
  });
});
