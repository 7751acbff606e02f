import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { GLYPH_RANGES, MAP_FONTS, type MapFont } from '@/lib/map/assetNames';
import type { MapAssets } from '@/lib/services/MapAssets';

import { GLYPH_MODULES, HILLSHADE_MODULE, ICON_MODULES, LAYER_MODULES } from './mapAssetModules';

/**
 * Returns a `file://` URI. On Android this unpacks the asset from the app package.
 *
 * In an Android release build, `Asset.fromModule` leaves an image as a drawable resource, which the
 * system enlarges by the screen density: 79 MB for the hillshade at 3x. A new `Asset` unpacks it.
 */
async function getFileUri(assetModule: number): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri`);
  return localUri;
}

async function getFileUris<Name extends string>(
  modules: Record<Name, number>,
): Promise<Record<Name, string>> {
  const entries = Object.entries<number>(modules).map(async ([name, assetModule]) => [
    name,
    await getFileUri(assetModule),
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
      const [layerUris, iconUris, hillshadeUri] = await Promise.all([
        getFileUris(LAYER_MODULES),
        getFileUris(ICON_MODULES),
        getFileUri(HILLSHADE_MODULE),
        ...MAP_FONTS.map((font) => copyGlyphs(font, glyphDirectory)),
      ]);
      return {
        layerUris,
        glyphUrlTemplate: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
        hillshadeUri,
        iconUris,
      };
    },
  };
}
