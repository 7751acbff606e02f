import type { PoiCategory } from '@/lib/park/types';

/** Each category's disc colour and its white MaterialCommunityIcons glyph. */
export const POI_STYLES = {
  view: { color: '#6B4FA3', glyph: 'binoculars' },
  lake: { color: '#2F86A8', glyph: 'waves' },
  hut: { color: '#7A5A3A', glyph: 'home-variant' },
  campfire: { color: '#C8501E', glyph: 'campfire' },
  parking: { color: '#2B5FA8', glyph: 'parking' },
  nature_centre: { color: '#2F7048', glyph: 'pine-tree' },
  transit: { color: '#0A7AB8', glyph: 'bus' },
  other: { color: '#5B665F', glyph: 'star-four-points' },
} as const satisfies Record<PoiCategory, { color: string; glyph: string }>;
