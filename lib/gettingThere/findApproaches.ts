import type { LatLon, PathMetrics } from '@/lib/geo/types';
import { isAllYearTransitStop } from '@/lib/park/isAllYearTransitStop';
import type { Poi } from '@/lib/park/types';
import type { RouteSearch, RoutingEngine } from '@/lib/routing/types';

/** A parking place or a stop, with the walk from it to a destination. */
export interface Approach {
  poi: Poi;
  walk: PathMetrics;
}

/** A stop that may have no service is worth offering only if it saves this much walking. */
const MIN_SEASONAL_SAVING_M = 1000;

/** Returns the approach from the nearest of `pois`, or null if `search` reaches none. */
function findNearestApproach(search: RouteSearch | null, pois: Poi[]): Approach | null {
  const nearest = search?.findNearest(pois)[0];
  if (!nearest) return null;
  // The search runs from the destination, so the hiker's ascent is the route's descent.
  const { distanceM, ascentM, descentM } = nearest.route;
  return { poi: nearest.target, walk: { distanceM, ascentM: descentM, descentM: ascentM } };
}

export function findNearestAllYearTransitStop(
  engine: RoutingEngine,
  pois: readonly Poi[],
  destination: LatLon,
): Approach | null {
  return findNearestApproach(engine.searchFrom(destination), pois.filter(isAllYearTransitStop));
}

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
  const findNearest = (isCandidate: (poi: Poi) => boolean): Approach | null =>
    findNearestApproach(search, pois.filter(isCandidate));

  const parking = findNearest(({ category }) => category === 'parking');
  const nearestStop = findNearest(({ category }) => category === 'transit');
  const allYearStop = findNearest(isAllYearTransitStop);
  const savingM = (allYearStop?.walk.distanceM ?? Infinity) - (nearestStop?.walk.distanceM ?? 0);
  const seasonalStop = savingM >= MIN_SEASONAL_SAVING_M ? nearestStop : null;
  return [parking, seasonalStop, allYearStop].filter((approach) => approach !== null);
}
