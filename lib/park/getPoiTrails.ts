import type { ParkData, Poi, Trail } from './types';

/** Returns the trails of `poi.trailIds` in the park's order, which has the marked trails first. */
export function getPoiTrails({ trails }: Pick<ParkData, 'trails'>, { trailIds }: Poi): Trail[] {
  return trails.filter(({ id }) => trailIds.includes(id));
}
