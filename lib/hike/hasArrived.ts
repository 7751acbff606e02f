import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';

import type { RouteTarget } from './types';

/** Within this distance a POI is in sight, and a fix under trees is no more exact. */
export const ARRIVAL_RADIUS_M = 30;

export function hasArrived(position: LatLon, target: RouteTarget): boolean {
  return [target, target.accessPoint ?? target].some(
    (point) => getDistanceM(position, point) <= ARRIVAL_RADIUS_M,
  );
}
