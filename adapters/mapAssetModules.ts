import type { GlyphRange, LayerFileName, MapFont, MapIconName } from '@/lib/map/assetNames';

// Metro bundles an asset only when its path is written out.

export const LAYER_MODULES: Record<LayerFileName, number> = {
  land: require('../assets/park/map/land.geojson'),
  contours: require('../assets/park/map/contours.geojson'),
  'index-contours': require('../assets/park/map/index-contours.geojson'),
  water: require('../assets/park/map/water.geojson'),
  buildings: require('../assets/park/map/buildings.geojson'),
  roads: require('../assets/park/map/roads.geojson'),
  fade: require('../assets/park/map/fade.geojson'),
  boundary: require('../assets/park/map/boundary.geojson'),
  paths: require('../assets/park/map/paths.geojson'),
  'trail-lanes': require('../assets/park/map/trail-lanes.geojson'),
  'trail-lines': require('../assets/park/map/trail-lines.geojson'),
  'trail-labels': require('../assets/park/map/trail-labels.geojson'),
  labels: require('../assets/park/map/labels.geojson'),
};

export const HILLSHADE_MODULE: number = require('../assets/park/map/hillshade.png');

export const GLYPH_MODULES: Record<MapFont, Record<GlyphRange, number>> = {
  medium: {
    '0-255': require('../assets/glyphs/medium/0-255.pbf'),
    '256-511': require('../assets/glyphs/medium/256-511.pbf'),
    '8192-8447': require('../assets/glyphs/medium/8192-8447.pbf'),
  },
  semibold: {
    '0-255': require('../assets/glyphs/semibold/0-255.pbf'),
    '256-511': require('../assets/glyphs/semibold/256-511.pbf'),
    '8192-8447': require('../assets/glyphs/semibold/8192-8447.pbf'),
  },
  italic: {
    '0-255': require('../assets/glyphs/italic/0-255.pbf'),
    '256-511': require('../assets/glyphs/italic/256-511.pbf'),
    '8192-8447': require('../assets/glyphs/italic/8192-8447.pbf'),
  },
};

export const ICON_MODULES: Record<MapIconName, number> = {
  view: require('../assets/map-icons/view.png'),
  lake: require('../assets/map-icons/lake.png'),
  hut: require('../assets/map-icons/hut.png'),
  campfire: require('../assets/map-icons/campfire.png'),
  parking: require('../assets/map-icons/parking.png'),
  nature_centre: require('../assets/map-icons/nature_centre.png'),
  transit: require('../assets/map-icons/transit.png'),
  other: require('../assets/map-icons/other.png'),
  saved: require('../assets/map-icons/saved.png'),
  pin: require('../assets/map-icons/pin.png'),
  heading: require('../assets/map-icons/heading.png'),
};
