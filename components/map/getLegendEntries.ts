import { getTrailColor } from '@/lib/map/getTrailColor';
import type { MapPalette } from '@/lib/map/mapPalettes';

import type { LegendStroke } from './LegendSwatch';

export interface LegendEntry {
  key:
    | 'marked'
    | 'shared'
    | 'unmarked'
    | 'path'
    | 'route'
    | 'road'
    | 'park'
    | 'contours'
    | 'lake'
    | 'stream'
    | 'wetland'
    | 'field';
  groundColor: string;
  strokes?: LegendStroke[];
}

/** `trailColors` are those of two marked trails, as examples. */
export function getLineEntries(palette: MapPalette, trailColors: string[]): LegendEntry[] {
  const [firstColor, secondColor] = trailColors.map((color) => getTrailColor(color, palette));
  const { park: groundColor, trailCasing } = palette;
  return [
    {
      key: 'marked',
      groundColor,
      strokes: [
        { color: trailCasing, width: 6 },
        { color: firstColor, width: 3.5 },
      ],
    },
    {
      key: 'shared',
      groundColor,
      strokes: [
        { color: trailCasing, width: 10 },
        { color: firstColor, width: 3.2, offset: -2.1 },
        { color: secondColor, width: 3.2, offset: 2.1 },
      ],
    },
    {
      key: 'unmarked',
      groundColor,
      strokes: [{ color: palette.path, width: 2, dashArray: '6 3.5' }],
    },
    { key: 'path', groundColor, strokes: [{ color: palette.path, width: 1, dashArray: '3 2.5' }] },
    {
      key: 'route',
      groundColor,
      strokes: [
        { color: trailCasing, width: 8.5 },
        { color: palette.route, width: 5 },
      ],
    },
    {
      key: 'road',
      groundColor,
      strokes: [
        { color: palette.roadCasing, width: 6 },
        { color: palette.road, width: 4 },
      ],
    },
  ];
}

export function getTerrainEntries(palette: MapPalette): LegendEntry[] {
  const contours = [-6, 0, 6].map((offset) => ({
    color: palette.contour,
    width: offset === 0 ? 1.4 : 0.6,
    offset,
  }));
  return [
    { key: 'park', groundColor: palette.park, strokes: [{ color: palette.boundary, width: 1.6 }] },
    { key: 'contours', groundColor: palette.park, strokes: contours },
    { key: 'lake', groundColor: palette.water },
    { key: 'stream', groundColor: palette.park, strokes: [{ color: palette.shore, width: 2 }] },
    { key: 'wetland', groundColor: palette.wetland },
    { key: 'field', groundColor: palette.field },
  ];
}
