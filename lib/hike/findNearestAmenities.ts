import type { LatLon } from '@/lib/geo/types';
import { isAllYearTransitStop } from '@/lib/park/isAllYearTransitStop';
import type { Facility, Poi } from '@/lib/park/types';
import type { Route, RoutingEngine } from '@/lib/routing/types';

import { hasArrived } from './hasArrived';

export const AMENITY_TYPES = [
  'campfire',
  'shelter',
  'toilet',
  'drinking_water',
  'parking',
  'transit_stop',
] as const;
export type AmenityType = (typeof AMENITY_TYPES)[number];

export interface NearestAmenity {
  type: AmenityType;
  poi: Poi;
  route: Route;
  /** True if the hiker is already at `poi`. */
  isHere: boolean;
}

const AMENITY_FILTERS: Record<AmenityType, (poi: Poi) => boolean> = {
  campfire: (poi) => hasAnyFacility(poi, ['campfire', 'cooking_shelter']),
  shelter: (poi) => hasAnyFacility(poi, ['cooking_shelter', 'lean_to']),
  toilet: (poi) => hasAnyFacility(poi, ['toilet', 'accessible_toilet']),
  drinking_water: (poi) => hasAnyFacility(poi, ['drinking_water']),
  parking: (poi) => poi.category === 'parking',
  transit_stop: (poi) => poi.transitStop !== null,
};

/**
 * Returns the nearest public POI of each type by trail distance, or null if `position` is off the
 * network. A possibly seasonal transit stop is followed by the nearest one that is not.
 */
export function findNearestAmenities(
  engine: RoutingEngine,
  pois: readonly Poi[],
  position: LatLon,
): NearestAmenity[] | null {
  const search = engine.searchFrom(position);
  if (search === null) return null;
  const publicPois = pois.filter((poi) => poi.reservation !== 'required');
  const findAmenity = (type: AmenityType, filter: (poi: Poi) => boolean): NearestAmenity[] =>
    search.findNearest(publicPois.filter(filter)).map(({ target, route }) => ({
      type,
      poi: target,
      route,
      isHere: hasArrived(position, target),
    }));

  const amenities = AMENITY_TYPES.flatMap((type) => findAmenity(type, AMENITY_FILTERS[type]));
  const nearestStop = amenities.find(({ type }) => type === 'transit_stop');
  if (!nearestStop?.poi.transitStop?.isSeasonal) return amenities;
  return [...amenities, ...findAmenity('transit_stop', isAllYearTransitStop)];
}

function hasAnyFacility(poi: Poi, facilities: Facility[]): boolean {
  return facilities.some((facility) => poi.facilities.includes(facility));
}
