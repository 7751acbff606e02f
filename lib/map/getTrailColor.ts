import type { MapPalette } from './mapPalettes';

/** Adapts a trail's `#RRGGBB` colour to the ground of `palette`. */
export function getTrailColor(hexColor: string, { trailLightening }: MapPalette): string {
  const channels = [1, 3, 5].map((index) => {
    const value = parseInt(hexColor.slice(index, index + 2), 16);
    return Math.round(value + (255 - value) * trailLightening);
  });
  return `rgb(${channels.join(', ')})`;
}
