import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import sharp, { type Sharp } from 'sharp';

import { MAP_ICON_SCALE, type MapIconName } from '@/lib/map/assetNames';
import { LOCATION_COLORS, SAVED_PLACE_STYLE } from '@/lib/map/mapPalettes';
import { POI_CATEGORIES } from '@/lib/park/types';
import { THEME_COLORS } from '@/lib/theme/colors';
import { POI_STYLES } from '@/lib/theme/poiStyles';

const FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');

// Sizes are in points.
const DISC_SIZE = 32;
const GLYPH_SIZE = 17;
const HEADING_SIZE = 88;

function drawSvg(size: number, content: string): Sharp {
  const pixelSize = size * MAP_ICON_SCALE;
  const viewBox = `${-size / 2} ${-size / 2} ${size} ${size}`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
}

function drawDisc(color: string): Sharp {
  return drawSvg(
    DISC_SIZE,
    `<filter id="blur"><feGaussianBlur stdDeviation="0.6"/></filter>
     <circle r="14.3" cy="0.5" opacity="0.3" filter="url(#blur)"/>
     <circle r="14.3" fill="#FFFFFF"/>
     <circle r="12.5" fill="${color}"/>`,
  );
}

function drawGlyphDisc(color: string, glyph: keyof typeof glyphMap): Sharp {
  const text = {
    text: `<span foreground="#FFFFFF">${String.fromCodePoint(glyphMap[glyph])}</span>`,
    font: `Material Design Icons ${GLYPH_SIZE}`,
    fontfile: FONT_PATH,
    dpi: 72 * MAP_ICON_SCALE,
    rgba: true,
  };
  return drawDisc(color).composite([{ input: { text } }]);
}

function drawHeadingBeam(): Sharp {
  return drawSvg(
    HEADING_SIZE,
    `<radialGradient id="beam" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="44">
       <stop offset="0.2" stop-color="${LOCATION_COLORS.current}" stop-opacity="0.7"/>
       <stop offset="1" stop-color="${LOCATION_COLORS.current}" stop-opacity="0"/>
     </radialGradient>
     <path d="M-5 0 L-24 -37 A44 44 0 0 1 24 -37 L5 0 Z" fill="url(#beam)"/>`,
  );
}

export async function writeIcons(outputDirectory: string): Promise<void> {
  const { accentFill } = THEME_COLORS.light;
  const icons: [MapIconName, Sharp][] = [
    ...POI_CATEGORIES.map((name): [MapIconName, Sharp] => [
      name,
      drawGlyphDisc(POI_STYLES[name].color, POI_STYLES[name].glyph),
    ]),
    ['saved', drawGlyphDisc(SAVED_PLACE_STYLE.color, SAVED_PLACE_STYLE.glyph)],
    ['pin', drawDisc(accentFill)],
    ['heading', drawHeadingBeam()],
  ];
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, image] of icons) await image.png().toFile(join(outputDirectory, `${name}.png`));
}
