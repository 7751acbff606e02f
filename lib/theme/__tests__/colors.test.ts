import { THEME_COLORS } from '../colors';

const WCAG_AA_TEXT_CONTRAST = 4.5;

const NEUTRAL_PAIRS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accentText',
  'errorText',
  'warningText',
].flatMap((text) => ['background', 'surface', 'surfaceMuted'].map((surface) => [text, surface]));
const TEXT_PAIRS = [
  ...NEUTRAL_PAIRS,
  ['textOnAccent', 'accentFill'],
  ['accentText', 'accentTint'],
  ['warningText', 'warningSurface'],
  ['errorText', 'errorSurface'],
  ['textInverse', 'surfaceInverse'],
  ['accentInverse', 'surfaceInverse'],
];

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_mode, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[surface])];
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_TEXT_CONTRAST);
  });
});
