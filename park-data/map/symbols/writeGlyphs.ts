import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

import { GLYPH_RANGES, MAP_FONTS, type MapFont } from '@/lib/map/assetNames';

const FONT_FILES: Record<MapFont, string> = {
  medium: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  semibold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  italic: '@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf',
};

const renderRange = promisify(fontnik.range);

/** Writes each map font as the signed distance fields that MapLibre draws text from. */
export async function writeGlyphs(outputDirectory: string): Promise<void> {
  for (const name of MAP_FONTS) {
    const font = await readFile(require.resolve(FONT_FILES[name]));
    await mkdir(join(outputDirectory, name), { recursive: true });
    for (const range of GLYPH_RANGES) {
      const [start, end] = range.split('-').map(Number);
      await writeFile(
        join(outputDirectory, name, `${range}.pbf`),
        await renderRange({ font, start, end }),
      );
    }
  }
}
