import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import { getBounds } from '@/lib/geo/getBounds';
import { getCompassPoint, type CompassPoint } from '@/lib/geo/getCompassPoint';
import type { ParkData, Poi } from '@/lib/park/types';

import { findLoopHighlights } from './findLoopHighlights';
import type { Loop } from './types';

export interface DescribedLoop extends Loop {
  /** The most notable first. */
  highlights: Poi[];
  /** A highlight that no other loop passes. Null for a marked loop, which has its trail's name. */
  titlePoi: Poi | null;
  /** Where the centre of the loop lies from its start. */
  direction: CompassPoint;
}

/** Adds to each of `loops` what tells it apart from the others. */
export function describeLoops(park: ParkData, loops: readonly Loop[]): DescribedLoop[] {
  const highlightsByLoop = loops.map((loop) =>
    findLoopHighlights(park, loop).map(({ poi }) => poi),
  );
  return loops.map((loop, loopIndex) => {
    const highlights = highlightsByLoop[loopIndex];
    const otherHighlights = highlightsByLoop.filter((_, index) => index !== loopIndex).flat();
    const titlePoi = loop.trail
      ? null
      : (highlights.find((poi) => !otherHighlights.includes(poi)) ?? null);
    const [west, south, east, north] = getBounds(loop.route.geometry);
    const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
    const direction = getCompassPoint(getBearingDeg(loop.route.geometry[0], center));
    return { ...loop, highlights, titlePoi, direction };
  });
}
