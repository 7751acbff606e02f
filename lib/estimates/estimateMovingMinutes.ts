import type { PathMetrics } from '@/lib/geo/types';

/** Naismith's rule: every 100 m of ascent adds 10 minutes. */
const MINUTES_PER_ASCENT_M = 10 / 100;

/** Returns the unrounded walking time without breaks. */
export function estimateMovingMinutes(
  { distanceM, ascentM }: Pick<PathMetrics, 'distanceM' | 'ascentM'>,
  paceKmh: number,
): number {
  return (distanceM / 1000 / paceKmh) * 60 + ascentM * MINUTES_PER_ASCENT_M;
}
