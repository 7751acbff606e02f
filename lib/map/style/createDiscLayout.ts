import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { MAP_ICON_SCALE } from '../assetNames';
import { createFontStack, interpolateZoom } from './expressions';

/** Below this zoom a disc has no name beside it. */
const NAME_MIN_ZOOM = 13;

/** The layout of a disc with the feature's `label` beside it. On a collision the label is hidden first. */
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
    // An array, because the Android bridge reads this property as one and crashes on a number.
    'icon-padding': [1],
    'text-field': ['step', ['zoom'], '', NAME_MIN_ZOOM, ['get', 'label']],
    'text-font': createFontStack('semibold'),
    'text-size': interpolateZoom([13, 10.5], [16, 12]),
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': 1.45,
    'text-justify': 'auto',
    'text-max-width': 10,
    'text-optional': true,
  };
}
