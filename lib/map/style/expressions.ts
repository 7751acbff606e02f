import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapFont } from '../assetNames';

export type ZoomStop = [zoom: number, value: number | ExpressionSpecification];

/** Interpolates linearly between `stops`, which are in ascending zoom order. */
export function interpolateZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as ExpressionSpecification;
}

export function matchProperty(
  name: string,
  value: string | number | boolean,
): ExpressionSpecification {
  return ['==', ['get', name], value];
}

/** Looks up the feature's property `name` in the non-empty `entries`. */
export function lookUpProperty<Value extends string | number>(
  name: string,
  entries: [key: string, value: Value][],
  defaultValue: Value,
): ExpressionSpecification {
  return [
    'match',
    ['get', name],
    ...entries.flat(),
    defaultValue,
  ] as unknown as ExpressionSpecification;
}

/** A font stack must have one font, because the glyph directories are named after single fonts. */
export function createFontStack(font: MapFont): string[] {
  return [font];
}

export function createTextPaint(
  color: string | ExpressionSpecification,
  haloColor: string,
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': color,
    'text-halo-color': haloColor,
    'text-halo-width': 1.5,
    'text-halo-blur': 0.4,
  };
}

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
