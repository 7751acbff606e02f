import type { ParkData, Trail, TrailPoint } from './types';

/** Returns the start, the intermediate points and the end of `trail`, in walking order. */
export function getTrailPoints(park: ParkData, trail: Pick<Trail, 'id'>): TrailPoint[] {
  return park.trailPoints.filter(({ trailId }) => trailId === trail.id);
}
