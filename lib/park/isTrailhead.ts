import type { Poi } from './types';

/** True for parking and transit stops, where routes start and end. */
export function isTrailhead({ category }: Pick<Poi, 'category'>): boolean {
  return category === 'parking' || category === 'transit';
}
