const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the one of eight compass points that is nearest to `bearingDeg`, in [0, 360). */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDeg / sectorDeg) % COMPASS_POINTS.length];
}
