import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { MAP_PALETTES } from '@/lib/map/mapPalettes';
import { THUMBNAIL_LEVELS, type ThumbnailLevel } from '@/lib/map/thumbnailGrid';
import type { ThemeMode } from '@/lib/theme/colors';

import { drawThumbnailMap, type MapLayers } from './drawThumbnailMap';

const WEBP_QUALITY = 52;

/** Writes the tiles of one picture, row by row, and returns their file names. */
async function writeTiles(
  svg: Buffer,
  level: ThumbnailLevel,
  prefix: string,
  outputDirectory: string,
): Promise<string[]> {
  const { gridSize, tileSize } = THUMBNAIL_LEVELS[level];
  const { data, info } = await sharp(svg, { unlimited: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Promise.all(
    Array.from({ length: gridSize ** 2 }, async (_, index) => {
      const fileName = `${prefix}-${index}.webp`;
      const left = (index % gridSize) * tileSize;
      const top = Math.floor(index / gridSize) * tileSize;
      await sharp(data, { raw: info })
        .extract({ left, top, width: tileSize, height: tileSize })
        .webp({ quality: WEBP_QUALITY })
        .toFile(join(outputDirectory, fileName));
      return fileName;
    }),
  );
}

/** Writes the pictures that `ParkThumbnail` crops, and the module that requires them. */
export async function writeThumbnailTiles(
  layers: MapLayers,
  hillshade: Buffer,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory);
  const lines = ['// Written by the park data build.', 'export const THUMBNAIL_TILES = {'];
  for (const mode of Object.keys(MAP_PALETTES) as ThemeMode[]) {
    lines.push(`  ${mode}: {`);
    for (const level of Object.keys(THUMBNAIL_LEVELS) as ThumbnailLevel[]) {
      const { gridSize, tileSize } = THUMBNAIL_LEVELS[level];
      const palette = MAP_PALETTES[mode];
      const svg = await drawThumbnailMap({
        layers,
        hillshade,
        palette,
        size: gridSize * tileSize,
        isDetailed: level === 'detail',
      });
      const fileNames = await writeTiles(svg, level, `${mode}-${level}`, outputDirectory);
      lines.push(
        `    ${level}: [`,
        ...fileNames.map((name) => `      require('./${name}'),`),
        '    ],',
      );
    }
    lines.push('  },');
  }
  await writeFile(join(outputDirectory, 'thumbnailTiles.ts'), [...lines, '};', ''].join('\n'));
}
