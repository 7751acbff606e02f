import { LngLat, MapLibreMap, setWorkerUrl } from 'maplibre-gl';

import { clampPosition } from '@/lib/map/clampPosition';
import { toLonLat } from '@/lib/map/geoJson';
import { getPressBox } from '@/lib/map/getPressBox';
import type { MapViewPress, MapViewProps } from '@/lib/services/MapView';

import { listenToPresses, type MapPointerEvent } from './listenToPresses';

/** Creates a maplibre-gl map that behaves like the phone's. `getProps` returns the latest props. */
export function createMap(container: HTMLElement, getProps: () => MapViewProps): MapLibreMap {
  const { baseStyle, cameraOptions, accessibilityLabel } = getProps();
  const { initialCenter, initialZoom, minZoom, maxZoom, centerBounds } = cameraOptions;
  setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');
  const map = new MapLibreMap({
    container,
    style: baseStyle,
    center: toLonLat(initialCenter),
    zoom: initialZoom,
    minZoom,
    maxZoom,
    attributionControl: false,
    locale: { 'Map.Title': accessibilityLabel },
    // `maxBounds` would hold the whole viewport inside the bounds; the phones hold its centre.
    transformConstrain: ({ lat, lng }, zoom) => ({
      center: LngLat.convert(toLonLat(clampPosition({ lat, lon: lng }, centerBounds))),
      zoom: Math.min(Math.max(zoom, minZoom), maxZoom),
    }),
  });

  function queryPress({ lngLat, point }: MapPointerEvent): MapViewPress {
    const { pressRadius, pressableLayerIds } = getProps();
    const layers = pressableLayerIds.filter((id) => map.getLayer(id));
    const features = map.queryRenderedFeatures(getPressBox([point.x, point.y], pressRadius), {
      layers,
    });
    return { position: { lat: lngLat.lat, lon: lngLat.lng }, features };
  }

  listenToPresses(
    map,
    (event) => getProps().onPress(queryPress(event)),
    (event) => getProps().onLongPress(queryPress(event)),
  );
  map.on('movestart', (event) => event.originalEvent && getProps().onGestureStart());
  map.on('move', () => {
    const { lat, lng } = map.getCenter();
    getProps().onViewportChange({
      center: { lat, lon: lng },
      zoom: map.getZoom(),
      bearingDeg: map.getBearing(),
      pitchDeg: map.getPitch(),
    });
  });
  return map;
}

/** Waits for the base style and adds the icons to it. */
export async function prepareMap(
  map: MapLibreMap,
  iconUris: MapViewProps['iconUris'],
): Promise<void> {
  await map.once('style.load');
  await Promise.all(
    Object.entries(iconUris).map(async ([name, uri]) => {
      map.addImage(name, (await map.loadImage(uri)).data);
    }),
  );
}
