import { GLYPH_RANGES } from './assetNames';

const CODE_POINT_RANGES = GLYPH_RANGES.map((range) => range.split('-').map(Number));

function hasGlyph(character: string): boolean {
  const codePoint = character.charCodeAt(0);
  return CODE_POINT_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last);
}

/**
 * Drops the characters outside the bundled glyph ranges, such as an emoji in a saved name.
 * MapLibre Native draws nothing of a tile that needs a missing range.
 */
export function toDrawableText(text: string): string {
  return Array.from(text.normalize('NFC')).filter(hasGlyph).join('').trim();
}
