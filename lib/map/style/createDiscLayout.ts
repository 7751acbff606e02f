import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { MAP_ICON_SCALE } from '../assetNames';
import { createFontStack, interpolateZoom } from './expressions';

/** Below this zoom a disc has no name beside it. */
const NAME_MIN_ZOOM = 14;

/** The layout of a disc with the feature's `name` under it. The name gives way before the disc. */
export function createDiscLayout(
  icon: ExpressionSpecification | string,
): SymbolLayerSpecification['layout'] {
  return {
    'icon-image': icon,
    'icon-size': interpolateZoom(
      [10, 0.62 / MAP_ICON_SCALE],
      [12.4, 0.82 / MAP_ICON_SCALE],
      [15, 1 / MAP_ICON_SCALE],
    ),
    'icon-padding': 0,
    'text-field': ['step', ['zoom'], '', NAME_MIN_ZOOM, ['get', 'name']],
    'text-font': createFontStack('semibold'),
    'text-size': 11.5,
    'text-anchor': 'top',
    'text-offset': [0, 1.35],
    'text-max-width': 8,
    'text-optional': true,
  };
}
