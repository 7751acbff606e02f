import { POI_CATEGORIES } from '@/lib/park/types';

/** The GeoJSON files that the park data build writes to `assets/park/map`. */
export const LAYER_FILE_NAMES = [
  'land',
  'contours',
  'index-contours',
  'water',
  'buildings',
  'roads',
  'fade',
  'boundary',
  'paths',
  'trail-lanes',
  'trail-lines',
  'trail-labels',
  'labels',
] as const;
export type LayerFileName = (typeof LAYER_FILE_NAMES)[number];

/** The directories of `assets/glyphs`. */
export const MAP_FONTS = ['medium', 'semibold', 'italic'] as const;
export type MapFont = (typeof MAP_FONTS)[number];

/** Basic Latin to Latin Extended-B, and General Punctuation for dashes and quotation marks. */
export const GLYPH_RANGES = ['0-255', '256-511', '8192-8447'] as const;
export type GlyphRange = (typeof GLYPH_RANGES)[number];

/** The images of `assets/map-icons`. */
export const MAP_ICON_NAMES = [...POI_CATEGORIES, 'saved', 'pin', 'heading'] as const;
export type MapIconName = (typeof MAP_ICON_NAMES)[number];

/** Icon pixels per point, which keeps the icons sharp on the densest screens. */
export const MAP_ICON_SCALE = 3;
