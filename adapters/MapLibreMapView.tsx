import {
  Camera,
  Images,
  Layer,
  Map,
  type CameraRef,
  type MapRef,
  type PressEvent,
  type StyleSpecification,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, type NativeSyntheticEvent } from 'react-native';

import { fromLonLat, toLonLat } from '@/lib/map/geoJson';
import { getPressBox } from '@/lib/map/getPressBox';
import { BACKGROUND_LAYER_ID } from '@/lib/map/style/buildBaseStyle';
import { toCameraStop } from '@/lib/map/toCameraStop';
import type { MapViewPress, MapViewProps } from '@/lib/services/MapView';

import { compensateZoomForPitch } from './compensateZoomForPitch';
import { MapLibreSource } from './MapLibreSource';

const MemoizedImages = memo(Images);

/** The phone's map. */
export function MapLibreMapView(props: MapViewProps): ReactElement {
  const { baseStyle, backgroundColor, iconUris, sources, cameraOptions, cameraMove } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const viewportRef = useRef({ zoom: cameraOptions.initialZoom, pitchDeg: 0 });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [mapStyle] = useState(baseStyle as StyleSpecification);
  const initialViewState = useMemo(
    () => ({ center: toLonLat(cameraOptions.initialCenter), zoom: cameraOptions.initialZoom }),
    [cameraOptions],
  );

  useEffect(() => {
    // Android drops a camera call that precedes the style's load.
    if (!isStyleLoaded || !cameraMove) return;
    const move =
      Platform.OS === 'ios' ? compensateZoomForPitch(cameraMove, viewportRef.current) : cameraMove;
    cameraRef.current?.easeTo({ ...toCameraStop(move), easing: move.easing });
  }, [isStyleLoaded, cameraMove]);

  // A source's own `onPress` reports one source only, and there is none for long presses.
  async function queryPress({ lngLat, point }: PressEvent): Promise<MapViewPress> {
    const features = await mapRef.current?.queryRenderedFeatures(
      getPressBox(point, props.pressRadius),
      { layers: props.pressableLayerIds },
    );
    return { position: fromLonLat(lngLat), features: features ?? [] };
  }

  function handleRegionChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    const { center, zoom, bearing, pitch } = nativeEvent;
    const viewport = { center: fromLonLat(center), zoom, bearingDeg: bearing, pitchDeg: pitch };
    viewportRef.current = viewport;
    props.onViewportChange(viewport);
  }

  return (
    <Map
      ref={mapRef}
      testID="map"
      accessibilityLabel={props.accessibilityLabel}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={({ nativeEvent }) => void queryPress(nativeEvent).then(props.onPress)}
      onLongPress={({ nativeEvent }) => void queryPress(nativeEvent).then(props.onLongPress)}
      onRegionWillChange={({ nativeEvent }) =>
        nativeEvent.userInteraction && props.onGestureStart()
      }
      onRegionIsChanging={handleRegionChange}
      onRegionDidChange={handleRegionChange}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={cameraOptions.minZoom}
        maxZoom={cameraOptions.maxZoom}
        maxBounds={cameraOptions.centerBounds}
      />
      <MemoizedImages images={iconUris} />
      {/* A layer with the id of one in the base style restyles that one. */}
      <Layer
        id={BACKGROUND_LAYER_ID}
        type="background"
        paint={{ 'background-color': backgroundColor }}
      />
      {sources.map((source) => (
        <MapLibreSource key={source.id} source={source} />
      ))}
    </Map>
  );
}
