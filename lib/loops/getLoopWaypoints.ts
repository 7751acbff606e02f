import { findSegmentIndex, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { PoiAlongPath } from '@/lib/routing/findPoisAlongPath';
import { findShapingPoints } from '@/lib/routing/findShapingPoints';
import type { Route, RoutingEngine, Waypoint } from '@/lib/routing/types';

/** One waypoint in each third of the loop, so that an edit changes only a part of it. */
const SECTION_COUNT = 3;

/** Returns waypoints for which `measureWaypoints` gives exactly the closed `route`. */
export function getLoopWaypoints(
  engine: RoutingEngine,
  route: Route,
  highlights: readonly PoiAlongPath[],
  startName: string | null,
): Waypoint[] {
  const { geometry, distanceM } = route;
  const distancesM = getCumulativeDistancesM(geometry);
  const sectionLengthM = distanceM / SECTION_COUNT;

  const innerVertices = Array.from({ length: SECTION_COUNT }, (_, sectionIndex) => {
    const highlight = highlights.find(
      ({ distanceFromStartM }) => Math.floor(distanceFromStartM / sectionLengthM) === sectionIndex,
    );
    const atDistanceM = highlight?.distanceFromStartM ?? (sectionIndex + 0.5) * sectionLengthM;
    return { index: findSegmentIndex(distancesM, atDistanceM), name: highlight?.poi.name ?? null };
  });
  const vertices = [
    { index: 0, name: startName },
    ...innerVertices,
    { index: geometry.length - 1, name: startName },
  ];

  return vertices.map(({ index, name }, waypointIndex) => {
    // The last vertex equals the first only within floating-point error.
    const { lat, lon } = geometry[index % (geometry.length - 1)];
    if (waypointIndex === 0) return { lat, lon, name };
    const legPath = geometry.slice(vertices[waypointIndex - 1].index, index + 1);
    return { lat, lon, name, shapingPoints: findShapingPoints(engine, legPath) };
  });
}
