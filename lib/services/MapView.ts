import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { ComponentType } from 'react';

import type { Bounds, LatLon } from '@/lib/geo/types';
import type { MapSource } from '@/lib/map/styleTypes';
import type { EdgeInsets } from '@/lib/map/types';

export interface MapViewport {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

/** An omitted `zoom`, `bearingDeg` or `pitchDeg` keeps its current value. */
export interface CameraMove extends Partial<MapViewport> {
  center: LatLon;
  /** `center` is drawn in the middle of the area inside `padding`. */
  padding: EdgeInsets;
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface CameraOptions {
  initialCenter: LatLon;
  initialZoom: number;
  minZoom: number;
  maxZoom: number;
  /** The camera's centre stays inside these bounds. */
  centerBounds: Bounds;
}

export interface MapViewPress {
  position: LatLon;
  /** The features of `pressableLayerIds` that are drawn within `pressRadius` of the press. */
  features: Feature[];
}

export interface MapViewProps {
  /** The background, the glyph URL and one anchor layer per slot. Read once, on mount. */
  baseStyle: StyleSpecification;
  /** The current colour of the base style's background layer. */
  backgroundColor: string;
  iconUris: Record<string, string>;
  /** A source that keeps its identity is not rendered again. */
  sources: readonly MapSource[];
  cameraOptions: CameraOptions;
  /** Each new object is one move. A move that precedes the map's load runs after it. */
  cameraMove: CameraMove | null;
  pressableLayerIds: string[];
  /** In points. */
  pressRadius: number;
  accessibilityLabel: string;
  onPress(press: MapViewPress): void;
  onLongPress(press: MapViewPress): void;
  /** Called on every frame of a camera move. */
  onViewportChange(viewport: MapViewport): void;
  /** Called when a gesture starts to move the camera. */
  onGestureStart(): void;
}

/** Renders sources and layers that `lib/map` defines. It fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
