import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import { getBounds } from '@/lib/geo/getBounds';
import { getCompassPoint, type CompassPoint } from '@/lib/geo/getCompassPoint';
import type { ParkData, Poi } from '@/lib/park/types';
import type { Route, RoutingEngine, Waypoint } from '@/lib/routing/types';

import { findLoopHighlights } from './findLoopHighlights';
import { getLoopWaypoints } from './getLoopWaypoints';
import type { Loop } from './types';

export interface DescribedLoop extends Loop {
  /** The most notable first. */
  highlights: Poi[];
  /** A highlight that names no other loop. Null for a marked loop, which has its trail's name. */
  titlePoi: Poi | null;
  /** Where the centre of the loop lies from its start. */
  direction: CompassPoint;
  /** What Measure opens. They take several searches, too many for the frame of a press. */
  waypoints: Waypoint[];
}

function getLoopDirection({ geometry }: Route): CompassPoint {
  const [west, south, east, north] = getBounds(geometry);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return getCompassPoint(getBearingDeg(geometry[0], center));
}

/** Adds to each of `loops` what tells it apart from the others, and its waypoints. */
export function describeLoops(
  park: ParkData,
  engine: RoutingEngine,
  loops: readonly Loop[],
  startName: string | null,
): DescribedLoop[] {
  const highlightsByLoop = loops.map((loop) => findLoopHighlights(park, loop));
  const passedPois = highlightsByLoop.flat().map(({ poi }) => poi);
  const isPassedOnce = (poi: Poi): boolean =>
    passedPois.indexOf(poi) === passedPois.lastIndexOf(poi);

  const descriptions: DescribedLoop[] = [];
  for (const [loopIndex, loop] of loops.entries()) {
    const highlights = highlightsByLoop[loopIndex].map(({ poi }) => poi);
    const titleOptions = loop.trail
      ? []
      : highlights.filter((poi) => descriptions.every(({ titlePoi }) => titlePoi !== poi));
    descriptions.push({
      ...loop,
      highlights,
      titlePoi: titleOptions.find(isPassedOnce) ?? titleOptions.at(0) ?? null,
      direction: getLoopDirection(loop.route),
      waypoints: getLoopWaypoints(engine, loop.route, highlightsByLoop[loopIndex], startName),
    });
  }
  return descriptions;
}
