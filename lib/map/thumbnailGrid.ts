import { projectBounds, type WorldRect } from './mercator';
import { MAP_BOUNDS } from './parkBounds';

/** Each level is a square picture cut into `gridSize` × `gridSize` tiles of `tileSize` pixels. */
export const THUMBNAIL_LEVELS = {
  overview: { gridSize: 1, tileSize: 1536 },
  // About 4.5 m a pixel, in tiles small enough to decode for one list row.
  detail: { gridSize: 7, tileSize: 640 },
} as const;
export type ThumbnailLevel = keyof typeof THUMBNAIL_LEVELS;

const MAP_RECT = projectBounds(MAP_BOUNDS);

/** The square that the pictures cover. The map is slightly wider than it is tall. */
export const THUMBNAIL_RECT: WorldRect = { ...MAP_RECT, height: MAP_RECT.width };
