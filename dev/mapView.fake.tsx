import type { Feature } from 'geojson';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '@/lib/geo/types';
import { createLineFeature, createPointFeature } from '@/lib/map/geoJson';
import type { MapSource } from '@/lib/map/styleTypes';
import type { MapPress } from '@/lib/map/types';
import type { CameraMove, MapViewComponent, MapViewProps } from '@/lib/services/MapView';

interface FakeMapState {
  /** The latest props, or null while no map is mounted. */
  props: MapViewProps | null;
  cameraMoves: CameraMove[];
}

/** What is drawn under the finger. */
type PressTargets = Partial<Omit<MapPress, 'position'>>;

export interface FakeMapView {
  MapView: MapViewComponent;
  controls: StoreApi<FakeMapState>;
  press(position: LatLon, targets?: PressTargets): void;
  longPress(position: LatLon, targets?: PressTargets): void;
  /** Starts a pan, as a finger does. */
  startGesture(): void;
  getSource(sourceId: string): MapSource | undefined;
  /** Returns the features of a source whose data is inline. */
  getFeatures(sourceId: string): Feature[];
}

function createFeatures(position: LatLon, targets: PressTargets = {}): Feature[] {
  const { poiId, savedPlaceId, trailIds } = targets;
  const features: Feature[] = [];
  if (poiId) features.push(createPointFeature(position, { poiId }));
  if (savedPlaceId) features.push(createPointFeature(position, { savedPlaceId }));
  if (trailIds?.length) {
    features.push(createLineFeature([position, position], { trailIds: trailIds.join(',') }));
  }
  return features;
}

export function createFakeMapView(): FakeMapView {
  const controls = createStore<FakeMapState>(() => ({ props: null, cameraMoves: [] }));

  function MapView(props: MapViewProps): ReactElement {
    const { cameraMove } = props;
    useEffect(() => {
      controls.setState({ props });
      return () => controls.setState({ props: null });
    }, [props]);
    useEffect(() => {
      if (!cameraMove) return;
      controls.setState(({ cameraMoves }) => ({ cameraMoves: [...cameraMoves, cameraMove] }));
    }, [cameraMove]);
    return <View aria-label={props.accessibilityLabel} />;
  }

  function getProps(): MapViewProps {
    const { props } = controls.getState();
    if (!props) throw new Error('MapView is not mounted');
    return props;
  }

  function getSource(sourceId: string): MapSource | undefined {
    return getProps().sources.find(({ id }) => id === sourceId);
  }

  return {
    MapView,
    controls,
    press: (position, targets) =>
      getProps().onPress({ position, features: createFeatures(position, targets) }),
    longPress: (position, targets) =>
      getProps().onLongPress({ position, features: createFeatures(position, targets) }),
    startGesture: () => getProps().onGestureStart(),
    getSource,
    getFeatures(sourceId) {
      const source = getSource(sourceId);
      if (source?.type !== 'geojson' || typeof source.data === 'string') {
        throw new Error(`Source "${sourceId}" has no inline data`);
      }
      return source.data.features;
    },
  };
}
