import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import type { PathMetrics } from '@/lib/geo/types';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns the unrounded moving time of `metrics` at the pace in the settings. */
export function useMovingMinutes(metrics: Pick<PathMetrics, 'distanceM' | 'ascentM'>): number {
  const paceKmh = useAppStore(settingsStore, (state) => state.settings.paceKmh);
  return estimateMovingMinutes(metrics, paceKmh);
}
