import { findTrail } from './findTrail';
import type { ParkData, Poi, Trail } from './types';

/** Returns the trails of `poi.trailIds`, which lists the marked trails first. */
export function getPoiTrails(park: ParkData, poi: Poi): Trail[] {
  return poi.trailIds.flatMap((trailId) => findTrail(park, trailId) ?? []);
}
