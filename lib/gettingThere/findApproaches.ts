import type { LatLon, PathMetrics } from '@/lib/geo/types';
import type { Poi } from '@/lib/park/types';
import type { RoutingEngine } from '@/lib/routing/types';

/** A parking place or a stop, with the walk from it to a destination. */
export interface Approach {
  poi: Poi;
  walk: PathMetrics;
}

/**
 * Returns the parking place and the stop nearest to `destination` along the network. A stop whose
 * service may be seasonal is followed by the nearest stop whose service is not.
 */
export function findApproaches(
  engine: RoutingEngine,
  pois: readonly Poi[],
  destination: LatLon,
): Approach[] {
  const search = engine.searchFrom(destination);
  if (!search) return [];

  const stops = pois.filter(({ transitStop }) => transitStop !== null);
  const nearest = [
    ...search.findNearest(pois.filter(({ category }) => category === 'parking')),
    ...search.findNearest(stops),
  ];
  if (nearest.some(({ target }) => target.transitStop?.isSeasonal)) {
    nearest.push(
      ...search.findNearest(stops.filter(({ transitStop }) => !transitStop?.isSeasonal)),
    );
  }
  // The search runs from the destination, so the hiker's ascent is the route's descent.
  return nearest.map(({ target, route }) => ({
    poi: target,
    walk: { distanceM: route.distanceM, ascentM: route.descentM, descentM: route.ascentM },
  }));
}
