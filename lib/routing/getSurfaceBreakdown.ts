import type { Route, Surface } from './types';

/** Returns the metres of `route` on each surface. */
export function getSurfaceBreakdown(route: Pick<Route, 'edges'>): Record<Surface, number> {
  const distancesM = { marked: 0, unmarked: 0, road: 0 };
  for (const { surface, distanceM } of route.edges) distancesM[surface] += distanceM;
  return distancesM;
}
