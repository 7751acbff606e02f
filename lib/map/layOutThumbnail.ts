import type { Bounds, LatLon } from '@/lib/geo/types';
import type { Poi } from '@/lib/park/types';

import {
  getFittingZoom,
  projectBounds,
  projectPosition,
  WORLD_SIZE,
  type Size,
  type WorldPoint,
} from './mercator';
import { THUMBNAIL_LEVELS, THUMBNAIL_RECT, type ThumbnailLevel } from './thumbnailGrid';

export interface ThumbnailLayout {
  level: ThumbnailLevel;
  /** The tiles that show, with their positions in the box. */
  tiles: { index: number; left: number; top: number; size: number }[];
  toPoint(position: LatLon): WorldPoint;
}

/** The share of the box that the framed bounds fill. */
const FILL_RATIO = 0.8;
/** Closer than this, the picture blurs. */
const MAX_ZOOM = 12.9;
/** Farther than this, the overview is sharp enough and saves decoding many tiles. */
const MIN_DETAIL_ZOOM = 10.6;

/** Centres `bounds` in a box of `size`. */
export function layOutThumbnail(bounds: Bounds, size: Size): ThumbnailLayout {
  const rect = projectBounds(bounds);
  const zoom = Math.min(getFittingZoom(rect, size) + Math.log2(FILL_RATIO), MAX_ZOOM);
  const scale = WORLD_SIZE * 2 ** zoom;
  const toBoxPoint = ({ x, y }: WorldPoint): WorldPoint => ({
    x: (x - rect.x - rect.width / 2) * scale + size.width / 2,
    y: (y - rect.y - rect.height / 2) * scale + size.height / 2,
  });

  const level = zoom < MIN_DETAIL_ZOOM ? 'overview' : 'detail';
  const { gridSize } = THUMBNAIL_LEVELS[level];
  const origin = toBoxPoint(THUMBNAIL_RECT);
  const tileSize = (THUMBNAIL_RECT.width * scale) / gridSize;
  const tiles = Array.from({ length: gridSize ** 2 }, (_, index) => ({
    index,
    left: origin.x + (index % gridSize) * tileSize,
    top: origin.y + Math.floor(index / gridSize) * tileSize,
    size: tileSize,
  })).filter(
    ({ left, top }) =>
      left < size.width && left > -tileSize && top < size.height && top > -tileSize,
  );
  return { level, tiles, toPoint: (position) => toBoxPoint(projectPosition(position)) };
}

/** Vertices nearer than this to the previous one, in points, would not show. */
const MIN_VERTEX_SPACING = 1.5;

/** Returns the SVG path data of `path`. */
export function formatSvgPath(path: readonly LatLon[], { toPoint }: ThumbnailLayout): string {
  const points: WorldPoint[] = [];
  path.forEach((position, index) => {
    const point = toPoint(position);
    const previous = points[points.length - 1];
    const isEnd = index === 0 || index === path.length - 1;
    if (isEnd || Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_VERTEX_SPACING)
      points.push(point);
  });
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns the `pois` that are at least `minSpacing` points apart. As on the map, the lower rank wins. */
export function selectSpacedPois(
  pois: readonly Poi[],
  { toPoint }: ThumbnailLayout,
  minSpacing: number,
): (WorldPoint & { poi: Poi })[] {
  const selected: (WorldPoint & { poi: Poi })[] = [];
  for (const poi of [...pois].sort((first, second) => first.rank - second.rank)) {
    const { x, y } = toPoint(poi);
    if (selected.every((other) => Math.hypot(other.x - x, other.y - y) >= minSpacing))
      selected.push({ poi, x, y });
  }
  return selected;
}
