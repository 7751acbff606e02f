import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { GLYPH_RANGES, LAYER_FILE_NAMES, MAP_FONTS, type MapFont } from '@/lib/map/assetNames';
import type { MapAssets, MapFiles } from '@/lib/services/MapAssets';

import { GLYPH_MODULES, HILLSHADE_MODULE, ICON_MODULES, LAYER_MODULES } from './mapAssetModules';

/** Returns a `file://` URI. On Android this unpacks the asset from the app package, once. */
async function getFileUri(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri`);
  return localUri;
}

async function getLayerUris(): Promise<MapFiles['layerUris']> {
  const entries = LAYER_FILE_NAMES.map(async (name) => [
    name,
    await getFileUri(LAYER_MODULES[name]),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Assets have hashed names, so the ranges are copied to paths that a URL template can express. */
async function copyGlyphs(font: MapFont, glyphDirectory: Directory): Promise<void> {
  const fontDirectory = new Directory(glyphDirectory, font);
  fontDirectory.create({ intermediates: true, idempotent: true });
  await Promise.all(
    GLYPH_RANGES.map(async (range) => {
      const sourceFile = new File(await getFileUri(GLYPH_MODULES[font][range]));
      await sourceFile.copy(new File(fontDirectory, `${range}.pbf`), { overwrite: true });
    }),
  );
}

export function createMapAssets(): MapAssets {
  return {
    async loadFiles() {
      const glyphDirectory = new Directory(Paths.cache, 'glyphs');
      const [layerUris] = await Promise.all([
        getLayerUris(),
        ...MAP_FONTS.map((font) => copyGlyphs(font, glyphDirectory)),
      ]);
      return {
        layerUris,
        glyphUrlTemplate: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
        hillshade: HILLSHADE_MODULE,
        icons: ICON_MODULES,
      };
    },
  };
}
