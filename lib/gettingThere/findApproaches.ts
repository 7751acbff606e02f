import type { LatLon, PathMetrics } from '@/lib/geo/types';
import type { Poi } from '@/lib/park/types';
import type { RoutingEngine } from '@/lib/routing/types';

/** A parking place or a stop, with the walk from it to a destination. */
export interface Approach {
  poi: Poi;
  walk: PathMetrics;
}

/** A stop that may have no service is worth offering only if it saves this much walking. */
const MIN_SEASONAL_SAVING_M = 1000;

/**
 * Returns the parking place and the all-year stop nearest to `destination` along the network.
 * A much nearer stop whose service may be seasonal comes between the two.
 */
export function findApproaches(
  engine: RoutingEngine,
  pois: readonly Poi[],
  destination: LatLon,
): Approach[] {
  const search = engine.searchFrom(destination);
  if (!search) return [];

  const parkings = search.findNearest(pois.filter(({ category }) => category === 'parking'));
  const allYearStops = search.findNearest(
    pois.filter(({ transitStop }) => transitStop?.isSeasonal === false),
  );
  const allYearDistanceM = allYearStops[0]?.route.distanceM ?? Infinity;
  const seasonalStops = search
    .findNearest(pois.filter(({ transitStop }) => transitStop?.isSeasonal))
    .filter(({ route }) => route.distanceM <= allYearDistanceM - MIN_SEASONAL_SAVING_M);

  // The search runs from the destination, so the hiker's ascent is the route's descent.
  return [...parkings, ...seasonalStops, ...allYearStops].map(({ target, route }) => ({
    poi: target,
    walk: { distanceM: route.distanceM, ascentM: route.descentM, descentM: route.ascentM },
  }));
}
