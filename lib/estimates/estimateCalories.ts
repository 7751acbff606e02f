import type { PathMetrics } from '@/lib/geo/types';

import { estimateMovingMinutes } from './estimateMovingMinutes';

/** The metabolic equivalent (MET) of hiking on level ground. */
const BASE_MET = 6;
/** Every 100 m of ascent per hour adds 0.5 MET. */
const MET_PER_ASCENT_M_PER_HOUR = 0.5 / 100;
/** The cap keeps a short, steep path from implying a runner's effort. */
const MAX_MET = 9;

/** Returns the unrounded energy use in kcal, from the unrounded moving time. */
export function estimateCalories(
  metrics: Pick<PathMetrics, 'distanceM' | 'ascentM'>,
  { paceKmh, weightKg }: { paceKmh: number; weightKg: number },
): number {
  const hours = estimateMovingMinutes(metrics, paceKmh) / 60;
  if (hours === 0) return 0;
  const met = Math.min(BASE_MET + (metrics.ascentM / hours) * MET_PER_ASCENT_M_PER_HOUR, MAX_MET);
  return met * weightKg * hours;
}
