import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import type { Bounds } from '@/lib/geo/types';

/**
 * The drawing order, bottom first. Each slot belongs to one source, so the order does not depend
 * on when a source is added.
 */
export const MAP_SLOTS = [
  'land',
  'hillshade',
  'contours',
  'index-contours',
  'water',
  'buildings',
  'roads',
  'contour-labels',
  'fade',
  'tiles',
  'boundary',
  'paths',
  'trails',
  'selected-trail',
  'routes',
  'tile-labels',
  'labels',
  'trail-labels',
  'pois',
  'pin-dots',
  'saved-places',
  'pins',
  'location',
  'cursor',
] as const;
export type MapSlot = (typeof MAP_SLOTS)[number];

type SlottedLayer<Layer> = Omit<Layer, 'source'> & { slot: MapSlot };

/** A style-spec layer. Its source is the `MapSource` that lists it. */
export type MapLayer =
  | SlottedLayer<CircleLayerSpecification>
  | SlottedLayer<FillLayerSpecification>
  | SlottedLayer<LineLayerSpecification>
  | SlottedLayer<RasterLayerSpecification>
  | SlottedLayer<SymbolLayerSpecification>;

export type MapSourceContent =
  | {
      type: 'geojson';
      /** A URI, or a small collection. */
      data: string | FeatureCollection;
      /** The simplification tolerance in pixels. */
      tolerance?: number;
    }
  | { type: 'image'; uri: string; bounds: Bounds }
  | { type: 'vector' | 'raster'; tileUrls: string[]; maxZoom: number };

/**
 * A source with its layers, bottom first. While `id` stays the same, only GeoJSON data, filters and
 * the values of paint and layout properties may change: MapLibre Native updates nothing else.
 */
export type MapSource = MapSourceContent & { id: string; layers: MapLayer[] };

/** The size of the satellite provider's tiles, in pixels. */
export const RASTER_TILE_SIZE = 512;
