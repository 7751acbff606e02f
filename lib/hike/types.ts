import type { LatLon } from '@/lib/geo/types';

/** Where the hiker is heading: a POI, or a saved place if `poiId` is null. */
export interface Destination extends LatLon {
  name: string;
  poiId: string | null;
}
