import path from 'node:path';

import sharp from 'sharp';

import { THEME_COLORS } from '@/lib/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'app');
const SIZE = 1024;
const { accentFill: RUST, background: WARM_WHITE } = THEME_COLORS.light;

/** Returns rings that read both as contours and as the growth rings of a pine. */
function drawRings(): string {
  const rings = [400, 480, 565, 655, 750].map((radius, ringIndex) => {
    const points = Array.from({ length: 120 }, (_, index) => {
      const angle = (index / 120) * 2 * Math.PI;
      const offset =
        22 * Math.sin(3 * angle + ringIndex * 0.5) + 10 * Math.sin(5 * angle + ringIndex);
      return `${512 + (radius + offset) * Math.cos(angle)},${512 + (radius + offset) * Math.sin(angle)}`;
    });
    return `<polygon points="${points.join(' ')}"/>`;
  });
  return `<g fill="none" stroke="${WARM_WHITE}" stroke-opacity="0.16" stroke-width="11">${rings.join('')}</g>`;
}

/** Returns a trail marker's diamond with a conifer and a path cut out of it. */
function drawMarker(color: string, scale: number): string {
  return `
    <mask id="cutout">
      <rect width="${SIZE}" height="${SIZE}" fill="white"/>
      <path d="M512 290 590 410H556L634 520H590L660 612H364L434 520H390L468 410H434Z"
        stroke="black" stroke-width="16" stroke-linejoin="round"/>
      <path d="M497 612C497 660 440 668 452 716 462 756 520 770 470 850L590 850C620 760 520 742 512 708 505 680 531 660 529 612Z"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <g mask="url(#cutout)">
        <rect x="262" y="262" width="500" height="500" rx="72" fill="${color}" transform="rotate(45 512 512)"/>
      </g>
    </g>`;
}

const BACKGROUND = `<rect width="${SIZE}" height="${SIZE}" fill="${RUST}"/>${drawRings()}`;

// Android's launcher shows only the central two thirds of an adaptive icon.
const IMAGES = [
  { fileName: 'icon.png', content: BACKGROUND + drawMarker(WARM_WHITE, 1.08), isOpaque: true },
  { fileName: 'adaptive-background.png', content: BACKGROUND, isOpaque: true },
  { fileName: 'adaptive-foreground.png', content: drawMarker(WARM_WHITE, 0.78) },
  { fileName: 'splash.png', content: drawMarker(RUST, 1.4) },
  { fileName: 'notification.png', content: drawMarker('#FFFFFF', 1.5), size: 96 },
];

async function buildAppIcons(): Promise<void> {
  for (const { fileName, content, isOpaque = false, size = SIZE } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
    const image = sharp(Buffer.from(svg)).resize(size);
    // The App Store rejects an icon that has an alpha channel.
    await (isOpaque ? image.removeAlpha() : image).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void buildAppIcons();
