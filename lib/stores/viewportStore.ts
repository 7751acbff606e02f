import { CAMERA_OPTIONS } from '@/lib/map/cameraOptions';
import type { MapViewport } from '@/lib/services/MapView';

import { defineStore } from './defineStore';

/** Where the map's camera is now. It changes on every frame of a move, so select narrowly. */
export const viewportStore = defineStore<MapViewport>(() => ({
  center: CAMERA_OPTIONS.initialCenter,
  zoom: CAMERA_OPTIONS.initialZoom,
  bearingDeg: 0,
  pitchDeg: 0,
}));
