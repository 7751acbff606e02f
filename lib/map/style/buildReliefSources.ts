import type { MapFiles } from '@/lib/services/MapAssets';

import type { MapPalette } from '../mapPalettes';
import { MAP_BOUNDS } from '../parkBounds';
import type { MapSource } from '../styleTypes';
import { createFontStack, createTextPaint, interpolateZoom } from './expressions';

/** The hillshade and the contours. */
export function buildReliefSources(
  { hillshadeUri, layerUris }: MapFiles,
  palette: MapPalette,
): MapSource[] {
  return [
    {
      id: 'hillshade',
      type: 'image',
      uri: hillshadeUri,
      bounds: MAP_BOUNDS,
      layers: [
        {
          id: 'hillshade',
          slot: 'hillshade',
          type: 'raster',
          paint: {
            // The relief is noise from afar, and its 15 m cells turn into blotches at close zoom.
            'raster-opacity': interpolateZoom([9.5, 0.5], [12.5, 0.85], [14, 0.8], [17, 0.45]),
            'raster-brightness-max': palette.highlightBrightness,
            'raster-fade-duration': 0,
          },
        },
      ],
    },
    {
      id: 'contours',
      type: 'geojson',
      data: layerUris.contours,
      layers: [
        {
          id: 'contours',
          slot: 'contours',
          type: 'line',
          minzoom: 11.5,
          layout: { 'line-join': 'round' },
          paint: {
            'line-color': palette.contour,
            'line-width': interpolateZoom([12, 0.5], [16, 0.9]),
            'line-opacity': interpolateZoom([11.5, 0], [12.4, 0.26], [15, 0.42]),
          },
        },
      ],
    },
    {
      id: 'index-contours',
      type: 'geojson',
      data: layerUris['index-contours'],
      layers: [
        {
          id: 'index-contours',
          slot: 'index-contours',
          type: 'line',
          minzoom: 10.5,
          layout: { 'line-join': 'round' },
          paint: {
            'line-color': palette.contour,
            'line-width': interpolateZoom([11, 0.6], [16, 1.4]),
            'line-opacity': interpolateZoom([10.5, 0], [12.4, 0.4], [15, 0.6]),
          },
        },
        {
          id: 'contour-labels',
          slot: 'contour-labels',
          type: 'symbol',
          minzoom: 13.5,
          layout: {
            'symbol-placement': 'line',
            'symbol-spacing': 320,
            'text-field': ['to-string', ['get', 'ele']],
            'text-font': createFontStack('medium'),
            'text-size': 10,
            'text-max-angle': 30,
            'text-padding': 14,
          },
          paint: createTextPaint(palette.contourLabel, palette.park),
        },
      ],
    },
  ];
}
