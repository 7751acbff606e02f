import type { LatLon } from '@/lib/geo/types';
import type { CameraTarget, MapOverlay, MapPress } from '@/lib/map/types';

import { defineStore } from './defineStore';

export type MapPressHandler = (press: MapPress) => void;

interface MapState {
  overlay: MapOverlay;
  /** The marker that profile scrubbing and the flyover move. Separate, because it changes often. */
  cursor: LatLon | null;
  /** The latest camera request, until the hiker moves the map. Each request is a new object. */
  cameraTarget: CameraTarget | null;
  /** The height that the open sheet covers, or the tab bar when no sheet is open. */
  sheetHeight: number;
  /** The height that the top bar and its banners cover. */
  topBarHeight: number;
  /** True while the camera follows the location. A pan or another camera request ends it. */
  isTrackingLocation: boolean;
  /** True while the camera waits for a fix to track. A pan or a camera request ends it too. */
  isAwaitingLocation: boolean;
  /** Replaces the default handling of presses and long presses while a sheet picks points. */
  pressHandler: MapPressHandler | null;
  setOverlay(overlay: MapOverlay): void;
  setCursor(cursor: LatLon | null): void;
  moveCamera(target: CameraTarget): void;
  /** Frames `cameraTarget` again, if there is one. Location tracking continues. */
  repeatCameraRequest(): void;
  /** Leaves the camera to the hiker: clears `cameraTarget` and ends location tracking. */
  cancelCameraRequest(): void;
  setSheetHeight(height: number): void;
  setTopBarHeight(height: number): void;
  setAwaitingLocation(isAwaitingLocation: boolean): void;
  /** Centres the camera on `position` and keeps `isTrackingLocation` set. */
  trackLocation(position: LatLon, zoom?: number): void;
  stopTrackingLocation(): void;
  setPressHandler(handler: MapPressHandler | null): void;
}

export const mapStore = defineStore<MapState>((set) => ({
  overlay: {},
  cursor: null,
  cameraTarget: null,
  sheetHeight: 0,
  topBarHeight: 0,
  isTrackingLocation: false,
  isAwaitingLocation: false,
  pressHandler: null,
  setOverlay: (overlay) => set({ overlay }),
  setCursor: (cursor) => set({ cursor }),
  moveCamera: (cameraTarget) =>
    set({ cameraTarget, isTrackingLocation: false, isAwaitingLocation: false }),
  repeatCameraRequest: () =>
    set(({ cameraTarget }) => ({ cameraTarget: cameraTarget && { ...cameraTarget } })),
  cancelCameraRequest: () =>
    set({ cameraTarget: null, isTrackingLocation: false, isAwaitingLocation: false }),
  setSheetHeight: (sheetHeight) => set({ sheetHeight }),
  setTopBarHeight: (topBarHeight) => set({ topBarHeight }),
  setAwaitingLocation: (isAwaitingLocation) => set({ isAwaitingLocation }),
  trackLocation: (center, zoom) =>
    set({
      cameraTarget: { type: 'center', center, zoom },
      isTrackingLocation: true,
      isAwaitingLocation: false,
    }),
  stopTrackingLocation: () => set({ isTrackingLocation: false, isAwaitingLocation: false }),
  setPressHandler: (pressHandler) => set({ pressHandler }),
}));
