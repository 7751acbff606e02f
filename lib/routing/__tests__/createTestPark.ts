import { offsetPosition } from '@/dev/testing/simulateWalk';
import { measurePath } from '@/lib/geo/measurePath';
import type { Coordinate } from '@/lib/geo/types';
import type { GraphEdge, ParkData, Trail } from '@/lib/park/types';
import type { RouteFailure } from '@/lib/routing/types';

const ORIGIN = { lat: 60.3, lon: 24.5 };
export const MARKED_TRAIL_ID = 'marked';

type Vertex = [eastM: number, northM: number, ele?: number];

export interface TestEdge extends Partial<GraphEdge> {
  path: Vertex[];
}

/** Returns the coordinate that lies `eastM` and `northM` from a fixed origin. */
export function getCoordinate(...[eastM, northM, ele = 0]: Vertex): Coordinate {
  return offsetPosition({ ...ORIGIN, ele }, eastM, northM);
}

/** Builds a park whose edges join wherever their end vertices are equal. */
export function createTestPark(testEdges: TestEdge[]): ParkData {
  const coordinates: Coordinate[] = [];
  const edges = testEdges.map(({ path, ...overrides }): GraphEdge => {
    const geometry = path.map((vertex) => getCoordinate(...vertex));
    const { distanceM, ascentM, descentM } = measurePath(geometry);
    const coordinateCount = coordinates.push(...geometry);
    return {
      fromNode: path[0].slice(0, 2).join(),
      toNode: path[path.length - 1].slice(0, 2).join(),
      trailId: null,
      trailIds: [],
      wayType: 'path',
      wayName: null,
      isRestricted: false,
      lengthM: distanceM,
      ascentM,
      descentM,
      coords: [coordinateCount - path.length, coordinateCount - 1],
      ...overrides,
    };
  });
  const markedTrail = { id: MARKED_TRAIL_ID, marking: 'blue', isLoop: false } as Trail;
  return { trails: [markedTrail], trailPoints: [], pois: [], graph: { coordinates, edges } };
}

/** Narrows a routing result to its success case, and fails the test otherwise. */
export function requireRoute<Success extends { status: 'ok' }>(
  result: Success | RouteFailure,
): Success {
  if (result.status !== 'ok') throw new Error(`Expected status "ok", received "${result.status}"`);
  return result;
}
