import type { Feature } from 'geojson';

import type { LatLon } from '@/lib/geo/types';
import { THEME_COLORS } from '@/lib/theme/colors';

import { MAP_ICON_SCALE } from '../assetNames';
import { createCollection, createLineFeature, createPointFeature } from '../geoJson';
import type { MapPalette } from '../mapPalettes';
import type { MapSource } from '../styleTypes';
import { toDrawableText } from '../toDrawableText';
import type { MapOverlay } from '../types';
import { SELECTED_CASING_WIDTH, SELECTED_WIDTH } from './buildTrailSources';
import { createFontStack, matchProperty, ROUND_LINE } from './expressions';

function createLines(paths: readonly (readonly LatLon[])[] = [], isDashed: boolean): Feature[] {
  // MapLibre Native rejects the whole collection if a line has fewer than two positions.
  return paths
    .filter((path) => path.length > 1)
    .map((path) => createLineFeature(path, { isDashed }));
}

export function buildRouteSource(
  { routeLines, dashedLines }: Pick<MapOverlay, 'routeLines' | 'dashedLines'>,
  palette: MapPalette,
): MapSource {
  const layer = { slot: 'routes', type: 'line', layout: ROUND_LINE } as const;
  return {
    id: 'routes',
    type: 'geojson',
    data: createCollection([...createLines(routeLines, false), ...createLines(dashedLines, true)]),
    layers: [
      {
        ...layer,
        id: 'route-casing',
        paint: {
          'line-color': palette.trailCasing,
          'line-width': SELECTED_CASING_WIDTH,
          'line-opacity': ['case', matchProperty('isDashed', true), 0.6, 1],
        },
      },
      {
        ...layer,
        id: 'route',
        filter: matchProperty('isDashed', false),
        paint: { 'line-color': palette.route, 'line-width': SELECTED_WIDTH },
      },
      {
        ...layer,
        id: 'dashed-route',
        filter: matchProperty('isDashed', true),
        paint: { 'line-color': palette.route, 'line-width': 3.5, 'line-dasharray': [1, 2] },
      },
    ],
  };
}

export function buildPinSource(pins: MapOverlay['pins'] = []): MapSource {
  // The first pin is drawn last, so that a loop shows its start.
  const features = pins.map((pin, index) =>
    createPointFeature(pin, { label: toDrawableText(pin.label), order: -index }),
  );
  return {
    id: 'pins',
    type: 'geojson',
    data: createCollection(features),
    layers: [
      {
        id: 'pin-dots',
        slot: 'pin-dots',
        type: 'circle',
        filter: matchProperty('label', ''),
        paint: {
          'circle-radius': 7,
          'circle-color': THEME_COLORS.light.accentFill,
          'circle-stroke-color': '#FFFFFF',
          'circle-stroke-width': 2.5,
        },
      },
      {
        id: 'pins',
        slot: 'pins',
        type: 'symbol',
        filter: ['!=', ['get', 'label'], ''],
        layout: {
          'symbol-sort-key': ['get', 'order'],
          'icon-image': 'pin',
          'icon-size': 1 / MAP_ICON_SCALE,
          'icon-allow-overlap': true,
          'text-field': ['get', 'label'],
          'text-font': createFontStack('semibold'),
          'text-size': 13,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': '#FFFFFF' },
      },
    ],
  };
}
