import type { MapPalette } from '../mapPalettes';
import type { MapLayer, MapSource } from '../styleTypes';
import type { TileBackground } from '../types';
import { buildRoadLayers, IS_ROAD, ROAD_LABEL_LAYOUT } from './buildRoadLayers';
import { createFontStack, createTextPaint, interpolateZoom, matchProperty } from './expressions';

/** These layers have no ground of their own: the built-in map shows wherever a tile is missing. */
function buildVectorLayers(palette: MapPalette): MapLayer[] {
  return [
    {
      id: 'tiles-wood',
      slot: 'tiles',
      type: 'fill',
      'source-layer': 'landcover',
      filter: matchProperty('class', 'wood'),
      paint: { 'fill-color': palette.wood, 'fill-opacity': 0.25, 'fill-antialias': false },
    },
    {
      id: 'tiles-streams',
      slot: 'tiles',
      type: 'line',
      'source-layer': 'waterway',
      paint: { 'line-color': palette.shore, 'line-width': interpolateZoom([11, 0.4], [17, 1.2]) },
    },
    {
      id: 'tiles-water',
      slot: 'tiles',
      type: 'fill',
      'source-layer': 'water',
      paint: { 'fill-color': palette.water, 'fill-outline-color': palette.shore },
    },
    {
      id: 'tiles-buildings',
      slot: 'tiles',
      type: 'fill',
      'source-layer': 'building',
      paint: { 'fill-color': palette.building },
    },
    ...buildRoadLayers('tiles', palette, 'transportation'),
  ];
}

function buildVectorLabelLayers(palette: MapPalette): MapLayer[] {
  const layer = {
    slot: 'tile-labels' as const,
    type: 'symbol' as const,
    paint: createTextPaint(palette.mutedLabel, palette.halo),
  };
  return [
    {
      ...layer,
      id: 'tiles-house-numbers',
      'source-layer': 'housenumber',
      minzoom: 16,
      layout: {
        'text-field': ['get', 'housenumber'],
        'text-font': createFontStack('medium'),
        'text-size': 10,
      },
    },
    {
      ...layer,
      id: 'tiles-road-labels',
      'source-layer': 'transportation_name',
      minzoom: 12,
      filter: IS_ROAD,
      layout: {
        ...ROAD_LABEL_LAYOUT,
        'text-field': ['coalesce', ['get', 'name:latin'], ['get', 'name']],
      },
    },
  ];
}

/** The provider's tiles, drawn over the built-in ground and under the paths and trails. */
export function buildTileSources(
  { styleId, tileUrls, maxZoom }: TileBackground,
  palette: MapPalette,
): MapSource[] {
  // A source's URLs cannot be updated, so other URLs make another source.
  const urlKey = `${tileUrls.join()} ${maxZoom}`;
  if (styleId === 'satellite') {
    const layers: MapLayer[] = [{ id: 'satellite', slot: 'tiles', type: 'raster' }];
    return [{ id: `satellite ${urlKey}`, type: 'raster', tileUrls, maxZoom, layers }];
  }
  return [
    {
      id: `tiles ${urlKey}`,
      type: 'vector',
      tileUrls,
      maxZoom,
      layers: buildVectorLayers(palette),
    },
    // A label outside the bundled glyph ranges hides its whole tile, so labels have their own source.
    {
      id: `tile-labels ${urlKey}`,
      type: 'vector',
      tileUrls,
      maxZoom,
      layers: buildVectorLabelLayers(palette),
    },
  ];
}
