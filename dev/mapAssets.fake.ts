import { createStore, type StoreApi } from 'zustand/vanilla';

import { LAYER_FILE_NAMES, MAP_ICON_NAMES } from '@/lib/map/assetNames';
import type { MapAssets, MapFiles } from '@/lib/services/MapAssets';

export interface FakeMapAssets extends MapAssets {
  controls: StoreApi<{ isFailing: boolean }>;
}

export const FAKE_MAP_FILES: MapFiles = {
  layerUris: Object.fromEntries(
    LAYER_FILE_NAMES.map((name) => [name, `file:///map/${name}.geojson`]),
  ) as MapFiles['layerUris'],
  glyphUrlTemplate: 'file:///glyphs/{fontstack}/{range}.pbf',
  hillshadeUri: 'file:///map/hillshade.png',
  iconUris: Object.fromEntries(
    MAP_ICON_NAMES.map((name) => [name, `file:///icons/${name}.png`]),
  ) as MapFiles['iconUris'],
};

export function createFakeMapAssets(): FakeMapAssets {
  const controls = createStore(() => ({ isFailing: false }));
  return {
    controls,
    async loadFiles() {
      if (controls.getState().isFailing) throw new Error('The map files could not be copied');
      return FAKE_MAP_FILES;
    },
  };
}
