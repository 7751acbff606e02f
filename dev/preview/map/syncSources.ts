import type { AddLayerObject, GeoJSONSource, MapLibreMap, SourceSpecification } from 'maplibre-gl';

import { getCorners } from '@/lib/map/geoJson';
import { getSlotAnchorId } from '@/lib/map/style/buildBaseStyle';
import { RASTER_TILE_SIZE, type MapLayer, type MapSource } from '@/lib/map/styleTypes';

function toSpecification(source: MapSource): SourceSpecification {
  switch (source.type) {
    case 'geojson':
      return {
        type: 'geojson',
        data: source.data,
        ...(source.tolerance && { tolerance: source.tolerance }),
      };
    case 'image':
      return {
        type: 'image',
        url: source.uri,
        coordinates: getCorners(source.bounds),
      };
    case 'vector':
      return { type: 'vector', tiles: source.tileUrls, maxzoom: source.maxZoom };
    case 'raster':
      return {
        type: 'raster',
        tiles: source.tileUrls,
        maxzoom: source.maxZoom,
        tileSize: RASTER_TILE_SIZE,
      };
  }
}

function addSource(map: MapLibreMap, source: MapSource): void {
  map.addSource(source.id, toSpecification(source));
  for (const { slot, ...layer } of source.layers) {
    map.addLayer({ ...layer, source: source.id } as AddLayerObject, getSlotAnchorId(slot));
  }
}

function removeSource(map: MapLibreMap, source: MapSource): void {
  for (const { id } of source.layers) map.removeLayer(id);
  map.removeSource(source.id);
}

function updateLayer(map: MapLibreMap, { id, filter, paint = {}, layout = {} }: MapLayer): void {
  if (filter) map.setFilter(id, filter);
  for (const [name, value] of Object.entries(paint))
    map.setPaintProperty(id, name as never, value as never);
  for (const [name, value] of Object.entries(layout))
    map.setLayoutProperty(id, name as never, value as never);
}

function updateSource(map: MapLibreMap, previous: MapSource, source: MapSource): void {
  if (source.type === 'geojson' && previous.type === 'geojson' && source.data !== previous.data) {
    void map.getSource<GeoJSONSource>(source.id)?.setData(source.data);
  }
  if (source.layers !== previous.layers) source.layers.forEach((layer) => updateLayer(map, layer));
}

/** Applies the same updates that MapLibre React Native does, and no others. */
export function syncSources(
  map: MapLibreMap,
  previousSources: readonly MapSource[],
  sources: readonly MapSource[],
): void {
  for (const previous of previousSources) {
    if (!sources.some(({ id }) => id === previous.id)) removeSource(map, previous);
  }
  for (const source of sources) {
    const previous = previousSources.find(({ id }) => id === source.id);
    if (previous) updateSource(map, previous, source);
    else addSource(map, source);
  }
}
