import fc from 'fast-check';

import { getBounds } from '@/lib/geo/getBounds';
import type { LatLon } from '@/lib/geo/types';
import type { CameraMove } from '@/lib/services/MapView';

import { CAMERA_OPTIONS } from '../cameraOptions';
import { createCameraMove, type MapLayout } from '../createCameraMove';
import { projectPosition, WORLD_SIZE, type WorldPoint } from '../mercator';
import { PARK_CENTER } from '../parkBounds';

const LAYOUT: MapLayout = { size: { width: 390, height: 844 }, topBarHeight: 60, sheetHeight: 480 };

function toScreenPoint(position: LatLon, { center, zoom, padding }: CameraMove): WorldPoint {
  const scale = WORLD_SIZE * 2 ** zoom!;
  const [point, centerPoint] = [position, center].map(projectPosition);
  return {
    x: LAYOUT.size.width / 2 + (point.x - centerPoint.x) * scale,
    y: (LAYOUT.size.height + padding.top - padding.bottom) / 2 + (point.y - centerPoint.y) * scale,
  };
}

describe('createCameraMove', () => {
  test('frames any route between the top bar and the sheet', () => {
    const position = fc.record({
      lat: fc.double({ min: 60.28, max: 60.34, noNaN: true }),
      lon: fc.double({ min: 24.45, max: 24.6, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (path) => {
        const move = createCameraMove({ type: 'bounds', bounds: getBounds(path) }, LAYOUT, false);
        return path
          .map((vertex) => toScreenPoint(vertex, move))
          .every(
            ({ x, y }) =>
              x > 0 && x < 390 && y > LAYOUT.topBarHeight && y < 844 - LAYOUT.sheetHeight,
          );
      }),
      { seed: 7 },
    );
  });

  test('keeps edge markers clear of the buttons at the side', () => {
    const ends = [
      { lat: 60.31, lon: 24.48 },
      { lat: 60.31, lon: 24.56 },
    ];
    const move = createCameraMove(
      { type: 'bounds', bounds: getBounds(ends), hasEdgeMarkers: true },
      LAYOUT,
      false,
    );
    expect(ends.map((end) => Math.round(toScreenPoint(end, move).x))).toEqual([80, 310]);
  });

  test('frames a single position with its surroundings', () => {
    const move = createCameraMove(
      { type: 'bounds', bounds: getBounds([PARK_CENTER]) },
      LAYOUT,
      false,
    );
    expect(move.zoom).toBe(16);
  });

  test('keeps a free area when the bars cover the whole map', () => {
    const layout = { ...LAYOUT, topBarHeight: 400, sheetHeight: 600 };
    const { padding } = createCameraMove({ type: 'center', center: PARK_CENTER }, layout, false);
    expect(padding).toMatchObject({ top: 104, bottom: 600 });
  });

  test('stops at the edge of the park for a target far away', () => {
    const [, south, east] = CAMERA_OPTIONS.centerBounds;
    const { center } = createCameraMove(
      { type: 'center', center: { lat: 60.17, lon: 24.94 } },
      LAYOUT,
      false,
    );
    expect(center).toEqual({ lat: south, lon: east });
  });

  test('jumps when motion is reduced', () => {
    const move = createCameraMove(
      { type: 'center', center: PARK_CENTER, durationMs: 900 },
      LAYOUT,
      true,
    );
    expect(move.durationMs).toBe(0);
  });
});
