import type { LatLon } from '@/lib/geo/types';
import type { Poi, Trail } from '@/lib/park/types';
import type { EdgeSpan, Route } from '@/lib/routing/types';

export const LOOP_FEATURES = ['campfire', 'view', 'lake'] as const;
export type LoopFeature = (typeof LOOP_FEATURES)[number];

export interface LoopRequest {
  start: LatLon;
  movingMinutes: number;
  paceKmh: number;
  /** The type of POI that every loop must pass, if any. */
  feature: LoopFeature | null;
}

/** A closed walk that meets the request. */
export interface LoopCandidate {
  spans: EdgeSpan[];
  distanceM: number;
  /** The fraction of `distanceM` on ground that the loop has already covered. */
  repeatedFraction: number;
  /** The marked loop trail that the candidate follows in full, if any. */
  trail: Trail | null;
  /** The first POI passed that has the requested feature. */
  featurePoi: Poi | null;
  /** Lower is better. */
  penalty: number;
}

export interface Loop extends Pick<LoopCandidate, 'repeatedFraction' | 'trail' | 'featurePoi'> {
  route: Route;
}

export type LoopResult = { status: 'ok'; loops: Loop[] } | { status: 'off_trail' | 'no_loop' };
