import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';

import {
  GLYPH_MODULES,
  HILLSHADE_MODULE,
  ICON_MODULES,
  LAYER_MODULES,
} from '@/adapters/mapAssetModules';
import type { GlyphRange, MapFont } from '@/lib/map/assetNames';
import type { MapAssets } from '@/lib/services/MapAssets';

function getAssetUrl(assetModule: number): string {
  return new URL(Asset.fromModule(assetModule).uri, window.location.href).href;
}

function getAssetUrls<Name extends string>(modules: Record<Name, number>): Record<Name, string> {
  const entries = Object.entries<number>(modules).map(([name, assetModule]) => [
    name,
    getAssetUrl(assetModule),
  ]);
  return Object.fromEntries(entries);
}

/** Serves the bundled map files from the preview's own server. */
export function createPreviewMapAssets(): MapAssets {
  return {
    async loadFiles() {
      // Metro's asset URLs follow no template, so a protocol looks each range up.
      addProtocol('glyphs', async ({ url }) => {
        const [font, range] = url.replace('glyphs://', '').split('/') as [MapFont, GlyphRange];
        const response = await fetch(getAssetUrl(GLYPH_MODULES[font][range]));
        return { data: await response.arrayBuffer() };
      });
      return {
        layerUris: getAssetUrls(LAYER_MODULES),
        glyphUrlTemplate: 'glyphs://{fontstack}/{range}',
        hillshadeUri: getAssetUrl(HILLSHADE_MODULE),
        iconUris: getAssetUrls(ICON_MODULES),
      };
    },
  };
}
