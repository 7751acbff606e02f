import {
  GeoJSONSource,
  ImageSource,
  Layer,
  RasterSource,
  VectorSource,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo, type ComponentProps, type ReactElement } from 'react';

import { getCorners } from '@/lib/map/geoJson';
import { getSlotAnchorId } from '@/lib/map/style/buildBaseStyle';
import { RASTER_TILE_SIZE, type MapSource } from '@/lib/map/styleTypes';

// The library has its own copy of the style specification, with nominally different types.
type LayerProps = ComponentProps<typeof Layer>;

const MemoizedLayer = memo(Layer);

/** Renders one source with its layers. It is memoised, because a render stringifies inline data. */
export const MapLibreSource = memo(function MapLibreSource({
  source,
}: {
  source: MapSource;
}): ReactElement {
  const { id, layers } = source;
  const children = useMemo(
    () =>
      layers.map(({ slot, ...layer }) => (
        <MemoizedLayer key={layer.id} {...(layer as LayerProps)} beforeId={getSlotAnchorId(slot)} />
      )),
    [layers],
  );

  switch (source.type) {
    case 'geojson':
      return (
        <GeoJSONSource id={id} data={source.data} tolerance={source.tolerance}>
          {children}
        </GeoJSONSource>
      );
    case 'image':
      return (
        <ImageSource id={id} url={source.uri} coordinates={getCorners(source.bounds)}>
          {children}
        </ImageSource>
      );
    case 'vector':
      return (
        <VectorSource id={id} tiles={source.tileUrls} maxzoom={source.maxZoom}>
          {children}
        </VectorSource>
      );
    case 'raster':
      return (
        <RasterSource
          id={id}
          tiles={source.tileUrls}
          maxzoom={source.maxZoom}
          tileSize={RASTER_TILE_SIZE}
        >
          {children}
        </RasterSource>
      );
  }
});
