import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapFiles } from '@/lib/services/MapAssets';

import type { MapPalette } from '../mapPalettes';
import type { MapSource } from '../styleTypes';
import { ROAD_LABEL_LAYOUT } from './buildRoadLayers';
import { createFontStack, createTextPaint, interpolateZoom, matchProperty } from './expressions';

/** Each label has the zoom from which it shows; a filter is evaluated at whole zoom levels. */
function createFilter(labelClass: string): ExpressionSpecification {
  return ['all', matchProperty('class', labelClass), ['>=', ['zoom'], ['get', 'minZoom']]];
}

/** The names of roads, hills, settlements and lakes. A later layer wins a collision. */
export function buildLabelSource({ layerUris }: MapFiles, palette: MapPalette): MapSource {
  const layer = { slot: 'labels', type: 'symbol' } as const;
  const mutedPaint = createTextPaint(palette.mutedLabel, palette.halo);
  return {
    id: 'labels',
    type: 'geojson',
    data: layerUris.labels,
    layers: [
      {
        ...layer,
        id: 'road-labels',
        filter: createFilter('road'),
        layout: { ...ROAD_LABEL_LAYOUT, 'text-field': ['get', 'name'] },
        paint: mutedPaint,
      },
      {
        ...layer,
        id: 'hill-labels',
        filter: createFilter('hill'),
        layout: {
          'text-field': ['get', 'name'],
          'text-font': createFontStack('italic'),
          'text-size': 11,
        },
        paint: createTextPaint(palette.contourLabel, palette.halo),
      },
      {
        ...layer,
        id: 'settlement-labels',
        filter: createFilter('settlement'),
        layout: {
          'text-field': ['get', 'name'],
          'text-font': createFontStack('semibold'),
          'text-size': interpolateZoom([10, 9], [15, 12]),
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.1,
          'text-padding': 10,
        },
        paint: mutedPaint,
      },
      {
        ...layer,
        id: 'lake-labels',
        filter: createFilter('lake'),
        layout: {
          'symbol-sort-key': ['get', 'minZoom'],
          'text-field': ['get', 'name'],
          'text-font': createFontStack('italic'),
          'text-size': interpolateZoom([10, 10], [13, 11.5], [17, 15]),
          'text-letter-spacing': 0.02,
          'text-max-width': 7,
          'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
          'text-radial-offset': 0.9,
        },
        paint: createTextPaint(palette.waterLabel, palette.halo),
      },
    ],
  };
}
