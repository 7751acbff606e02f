import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapPalette } from '../mapPalettes';
import type { MapLayer, MapSlot } from '../styleTypes';
import { createFontStack, interpolateZoom, lookUpProperty, ROUND_LINE } from './expressions';

/** The OpenMapTiles road classes, which the built-in roads use too, and their relative widths. */
const WIDTH_BY_CLASS = {
  motorway: 1.9,
  trunk: 1.9,
  primary: 1.6,
  secondary: 1.5,
  tertiary: 1.3,
  minor: 1,
  service: 0.65,
};
export type RoadClass = keyof typeof WIDTH_BY_CLASS;

const MAJOR_CLASSES: RoadClass[] = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];

export const IS_ROAD: ExpressionSpecification = [
  'match',
  ['get', 'class'],
  Object.keys(WIDTH_BY_CLASS),
  true,
  false,
];

/** The layout of a road's name, without its `text-field`. */
export const ROAD_LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 360,
  'text-font': createFontStack('medium'),
  'text-size': interpolateZoom([13, 10], [17, 12]),
};

function createWidth(
  lowZoomWidth: number,
  middleZoomWidth: number,
  highZoomWidth: number,
): ExpressionSpecification {
  const factor = lookUpProperty('class', Object.entries(WIDTH_BY_CLASS), 1);
  return interpolateZoom(
    [10, ['*', factor, lowZoomWidth]],
    [14, ['*', factor, middleZoomWidth]],
    [18, ['*', factor, highZoomWidth]],
  );
}

/** Built-in and provider roads look the same, so one can cover the other without a seam. */
export function buildRoadLayers(
  slot: MapSlot,
  palette: MapPalette,
  sourceLayer?: string,
): MapLayer[] {
  const layer = {
    slot,
    type: 'line' as const,
    ...(sourceLayer && { 'source-layer': sourceLayer }),
    filter: IS_ROAD,
    layout: ROUND_LINE,
  };
  return [
    {
      ...layer,
      id: `${slot}-road-casing`,
      paint: {
        'line-color': palette.roadCasing,
        'line-width': createWidth(0.9, 4.4, 15),
        'line-opacity': interpolateZoom([10, 0.5], [12.5, 1]),
      },
    },
    {
      ...layer,
      id: `${slot}-road`,
      paint: {
        'line-color': ['match', ['get', 'class'], MAJOR_CLASSES, palette.majorRoad, palette.road],
        'line-width': createWidth(0.45, 2.9, 12.5),
      },
    },
  ];
}
