import type { MapFiles } from '@/lib/services/MapAssets';

import type { LayerFileName } from '../assetNames';
import type { MapPalette } from '../mapPalettes';
import type { MapLayer, MapSource } from '../styleTypes';
import { buildRoadLayers } from './buildRoadLayers';
import { interpolateZoom, lookUpProperty, matchProperty, ROUND_LINE } from './expressions';

function buildLandLayers(palette: MapPalette): MapLayer[] {
  const { land, park, field, wetland } = palette;
  return [
    {
      id: 'land',
      slot: 'land',
      type: 'fill',
      layout: { 'fill-sort-key': ['get', 'order'] },
      paint: {
        'fill-color': lookUpProperty('class', Object.entries({ park, field, wetland }), land),
      },
    },
  ];
}

function buildWaterLayers(palette: MapPalette): MapLayer[] {
  return [
    {
      id: 'streams',
      slot: 'water',
      type: 'line',
      minzoom: 11,
      filter: ['!=', ['get', 'class'], 'lake'],
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.shore,
        'line-width': interpolateZoom(
          [11, 0.4],
          [17, lookUpProperty('class', [['ditch', 1.2]], 2.8)],
        ),
      },
    },
    {
      id: 'lakes',
      slot: 'water',
      type: 'fill',
      filter: matchProperty('class', 'lake'),
      paint: { 'fill-color': palette.water },
    },
    {
      id: 'shores',
      slot: 'water',
      type: 'line',
      filter: matchProperty('class', 'lake'),
      layout: ROUND_LINE,
      paint: { 'line-color': palette.shore, 'line-width': interpolateZoom([10, 0.3], [16, 1.3]) },
    },
  ];
}

function buildBoundaryLayers(palette: MapPalette): MapLayer[] {
  return [
    {
      id: 'boundary',
      slot: 'boundary',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.boundary,
        'line-width': interpolateZoom([10, 0.8], [13, 1.4], [17, 5]),
        'line-opacity': interpolateZoom([10, 0.65], [13, 0.32], [17, 0.25]),
      },
    },
  ];
}

/** Land cover, water, buildings, roads and the boundary, which fade out away from the park. */
export function buildGroundSources({ layerUris }: MapFiles, palette: MapPalette): MapSource[] {
  const createSource = (id: LayerFileName, layers: MapLayer[]): MapSource => ({
    id,
    type: 'geojson',
    data: layerUris[id],
    layers,
  });
  return [
    createSource('land', buildLandLayers(palette)),
    createSource('water', buildWaterLayers(palette)),
    createSource('buildings', [
      {
        id: 'buildings',
        slot: 'buildings',
        type: 'fill',
        minzoom: 12.5,
        paint: { 'fill-color': palette.building },
      },
    ]),
    createSource('roads', buildRoadLayers('roads', palette)),
    createSource('fade', [
      {
        id: 'fade',
        slot: 'fade',
        type: 'fill',
        // Antialiasing would outline each band.
        paint: {
          'fill-color': palette.land,
          'fill-opacity': ['get', 'opacity'],
          'fill-antialias': false,
        },
      },
    ]),
    createSource('boundary', buildBoundaryLayers(palette)),
  ];
}
