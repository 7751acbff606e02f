import type { LatLon } from '@/lib/geo/types';

/** Returns a link that opens `destination` in the maps app of `platform`. */
export function getDrivingUrl(
  destination: LatLon & { name: string },
  platform: 'ios' | 'android',
): string {
  const coordinates = `${destination.lat},${destination.lon}`;
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`;
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(destination.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}
