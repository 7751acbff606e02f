import type { Trail } from './types';

export function isMarkedTrail(trail: Pick<Trail, 'marking'>): boolean {
  return trail.marking !== 'none';
}
