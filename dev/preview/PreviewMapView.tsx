import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { BACKGROUND_LAYER_ID } from '@/lib/map/style/buildBaseStyle';
import type { MapSource } from '@/lib/map/styleTypes';
import { toCameraStop } from '@/lib/map/toCameraStop';
import type { MapViewProps } from '@/lib/services/MapView';

import { createMap, prepareMap } from './map/createMap';
import { syncSources } from './map/syncSources';

declare global {
  interface Window {
    /** Lets browser tests query the map. It is set once the map has its sources. */
    kaarnaMap?: MapLibreMap;
  }
}

/** The preview's stand-in for MapLibre React Native, on maplibre-gl. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const { backgroundColor, sources, cameraMove } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const drawnSourcesRef = useRef<readonly MapSource[]>([]);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const createdMap = createMap(containerRef.current!, () => propsRef.current);
    drawnSourcesRef.current = [];
    void prepareMap(createdMap, propsRef.current.iconUris).then(() => setMap(createdMap));
    return () => {
      window.kaarnaMap = undefined;
      createdMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.setPaintProperty(BACKGROUND_LAYER_ID, 'background-color', backgroundColor);
  }, [map, backgroundColor]);

  useEffect(() => {
    if (!map) return;
    syncSources(map, drawnSourcesRef.current, sources);
    drawnSourcesRef.current = sources;
    window.kaarnaMap = map;
  }, [map, sources]);

  useEffect(() => {
    if (!map || !cameraMove) return;
    const isLinear = cameraMove.easing === 'linear';
    map.easeTo({
      ...toCameraStop(cameraMove),
      ...(isLinear && { easing: (progress: number) => progress }),
    });
  }, [map, cameraMove]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
