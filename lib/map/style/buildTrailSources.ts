import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { Trail } from '@/lib/park/types';
import type { MapFiles } from '@/lib/services/MapAssets';

import { getTrailColor } from '../getTrailColor';
import type { MapPalette } from '../mapPalettes';
import type { MapLayer, MapSource } from '../styleTypes';
import {
  createFontStack,
  createTextPaint,
  interpolateZoom,
  lookUpProperty,
  matchProperty,
  ROUND_LINE,
  type ZoomStop,
} from './expressions';

export interface TrailStyleOptions {
  files: MapFiles;
  palette: MapPalette;
  trails: readonly Trail[];
  selectedTrailId: string | undefined;
  /** True while a route is drawn over the trails. */
  hasRoute: boolean;
}

export const PRESSABLE_TRAIL_LAYER_IDS = ['unmarked-trails', 'marked-trails'];

/** By zoom: the width of a lone marked trail, and the casing that shows between trails on one path. */
const LANE_SIZES = [
  { zoom: 10, width: 1.8, gap: 0 },
  { zoom: 12.5, width: 3, gap: 0.6 },
  { zoom: 14, width: 3.8, gap: 1 },
  { zoom: 17, width: 5.5, gap: 1.2 },
];
export const SELECTED_WIDTH = interpolateZoom([10, 3.5], [13, 5], [17, 7]);
export const SELECTED_CASING_WIDTH = interpolateZoom([10, 6], [13, 8.5], [17, 11]);
const FADED_OPACITY = 0.38;
/** In pixels. Text follows a line this much simpler than the trail, or no label would fit a bend. */
const LABEL_LINE_TOLERANCE = 14;

/** Multiplies the feature's `width` by the zoom's trail width, and adds `extraWidth`. */
function createLaneWidth(extraWidth = 0): ExpressionSpecification {
  return interpolateZoom(
    ...LANE_SIZES.map(({ zoom, width }): ZoomStop => [
      zoom,
      ['+', ['*', ['get', 'width'], width], extraWidth],
    ]),
  );
}

/** Spreads the lanes of a shared path apart by the zoom's gap, so that their colours do not blend. */
function createLaneOffset(): ExpressionSpecification {
  const laneIndex: ExpressionSpecification = ['/', ['get', 'offset'], ['get', 'width']];
  return interpolateZoom(
    ...LANE_SIZES.map(({ zoom, width, gap }): ZoomStop => [
      zoom,
      ['+', ['*', ['get', 'offset'], width], ['*', laneIndex, gap]],
    ]),
  );
}

function buildPathLayers(palette: MapPalette, isFaded: boolean): MapLayer[] {
  const layer = { slot: 'paths', type: 'line', layout: { 'line-join': 'round' } } as const;
  const opacity = isFaded ? 0.6 : 0.9;
  return [
    {
      ...layer,
      id: 'other-paths',
      minzoom: 11,
      filter: ['!', ['has', 'trailIds']],
      paint: {
        'line-color': palette.path,
        'line-width': interpolateZoom([11, 0.6], [13, 0.9], [17, 1.7]),
        'line-dasharray': [2.5, 2],
        'line-opacity': interpolateZoom([11, 0], [12.2, opacity * 0.7]),
      },
    },
    {
      ...layer,
      id: 'unmarked-trails',
      filter: ['has', 'trailIds'],
      paint: {
        'line-color': palette.path,
        'line-width': interpolateZoom([10, 0.6], [13, 1.3], [17, 2.4]),
        'line-dasharray': [3, 1.8],
        'line-opacity': interpolateZoom([10, opacity * 0.6], [12.2, opacity]),
      },
    },
  ];
}

function buildLaneLayers(
  palette: MapPalette,
  color: ExpressionSpecification,
  isFaded: boolean,
): MapLayer[] {
  const layer = { slot: 'trails', type: 'line', layout: ROUND_LINE } as const;
  const paint = {
    'line-offset': createLaneOffset(),
    'line-opacity': isFaded ? FADED_OPACITY : 1,
  };
  return [
    {
      ...layer,
      id: 'marked-trail-casing',
      paint: {
        ...paint,
        'line-color': palette.trailCasing,
        'line-width': createLaneWidth(2.2),
      },
    },
    {
      ...layer,
      id: 'marked-trails',
      paint: { ...paint, 'line-color': color, 'line-width': createLaneWidth() },
    },
  ];
}

function buildSelectionLayers(
  palette: MapPalette,
  color: ExpressionSpecification,
  trailId = '',
): MapLayer[] {
  const layer = {
    slot: 'selected-trail',
    type: 'line',
    filter: matchProperty('trailId', trailId),
    layout: ROUND_LINE,
  } as const;
  return [
    {
      ...layer,
      id: 'selected-trail-casing',
      paint: { 'line-color': palette.trailCasing, 'line-width': SELECTED_CASING_WIDTH },
    },
    {
      ...layer,
      id: 'selected-trail',
      paint: { 'line-color': color, 'line-width': SELECTED_WIDTH },
    },
  ];
}

function buildNameLayers({
  palette,
  trails,
  selectedTrailId,
  hasRoute,
}: TrailStyleOptions): MapLayer[] {
  const layer = { slot: 'trail-labels', type: 'symbol' } as const;
  const layout = {
    'symbol-placement': 'line' as const,
    // Most candidate positions fail on a bend, so they are close together.
    'symbol-spacing': interpolateZoom([12, 90], [14, 120], [17, 300]),
    'text-field': lookUpProperty(
      'trailId',
      trails.map(({ id, name }) => [id, name]),
      '',
    ),
    'text-max-angle': 48,
    'text-offset': [0, -1.05] as [number, number],
  };
  const createFilter = (isMarked: boolean): ExpressionSpecification => [
    'all',
    matchProperty('isMarked', isMarked),
    selectedTrailId || hasRoute
      ? matchProperty('trailId', selectedTrailId ?? '')
      : ['has', 'trailId'],
  ];
  return [
    {
      ...layer,
      id: 'unmarked-trail-labels',
      minzoom: 14,
      filter: createFilter(false),
      layout: {
        ...layout,
        'text-font': createFontStack('medium'),
        'text-size': interpolateZoom([14, 10], [17, 12]),
      },
      paint: createTextPaint(palette.path, palette.halo),
    },
    {
      ...layer,
      id: 'marked-trail-labels',
      minzoom: 12,
      filter: createFilter(true),
      layout: {
        ...layout,
        'text-font': createFontStack('semibold'),
        'text-size': interpolateZoom([12, 10], [17, 13]),
      },
      paint: createTextPaint(palette.label, palette.halo),
    },
  ];
}

/** Dashed paths, marked trails side by side, the selected trail, and the trails' names. */
export function buildTrailSources(options: TrailStyleOptions): MapSource[] {
  const { files, palette, trails, selectedTrailId, hasRoute } = options;
  const isFaded = hasRoute || selectedTrailId !== undefined;
  const color = lookUpProperty(
    'trailId',
    trails.filter(isMarkedTrail).map(({ id, colour }) => [id, getTrailColor(colour, palette)]),
    palette.path,
  );
  const {
    paths,
    'trail-lanes': lanes,
    'trail-lines': lines,
    'trail-labels': labels,
  } = files.layerUris;
  return [
    { id: 'paths', type: 'geojson', data: paths, layers: buildPathLayers(palette, isFaded) },
    {
      id: 'trails',
      type: 'geojson',
      data: lanes,
      layers: buildLaneLayers(palette, color, isFaded),
    },
    {
      id: 'selected-trail',
      type: 'geojson',
      data: lines,
      layers: buildSelectionLayers(palette, color, selectedTrailId),
    },
    {
      id: 'trail-labels',
      type: 'geojson',
      data: labels,
      tolerance: LABEL_LINE_TOLERANCE,
      layers: buildNameLayers(options),
    },
  ];
}
