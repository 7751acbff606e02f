import { nearestPointOnLine, lineString } from '@turf/turf';

import { toLonLat } from '@/lib/map/geoJson';
import { createPositionIndex } from '../geometry/createPositionIndex';
import { createAdjacency, getIncidentSegments, getOppositeVertex } from './adjacency';
import type { Adjacency, Segment, Vertex } from './types';

/** A gap this small is more likely a mapping error than a real dead end. */
const MAX_GAP_M = 5;
/** Half the longest segment plus `MAX_GAP_M`, so that no segment within the gap is missed. */
const SEARCH_RADIUS_M = 15;
/** A gap does not matter if the network already joins its sides within this distance. */
const MAX_DETOUR_M = 100;

export interface NearMiss {
  deadEnd: Vertex;
  gapM: number;
}

function findSegmentsWithinDetour(adjacency: Adjacency, start: Vertex): Set<Segment> {
  const segments = new Set<Segment>();
  const queue = [{ vertex: start, distanceM: 0 }];
  for (const { vertex, distanceM } of queue) {
    for (const segment of getIncidentSegments(adjacency, vertex)) {
      if (distanceM > MAX_DETOUR_M || segments.has(segment)) continue;
      segments.add(segment);
      queue.push({
        vertex: getOppositeVertex(segment, vertex),
        distanceM: distanceM + segment.lengthM,
      });
    }
  }
  return segments;
}

function getGapM(vertex: Vertex, { from, to }: Segment): number {
  const line = lineString([toLonLat(from), toLonLat(to)]);
  return nearestPointOnLine(line, toLonLat(vertex), { units: 'meters' }).properties.pointDistance;
}

/** Returns the dead ends that almost meet another way. The build reports them and joins none. */
export function findNearMisses(segments: readonly Segment[]): NearMiss[] {
  const adjacency = createAdjacency(segments);
  const vertices = [...adjacency.keys()];
  const vertexIndex = createPositionIndex(vertices);
  return vertices
    .filter((vertex) => getIncidentSegments(adjacency, vertex).length === 1)
    .map((deadEnd) => {
      const joinedSegments = findSegmentsWithinDetour(adjacency, deadEnd);
      const gapsM = vertexIndex
        .findWithin(deadEnd, SEARCH_RADIUS_M)
        .flatMap((index) => getIncidentSegments(adjacency, vertices[index]))
        .filter((segment) => !joinedSegments.has(segment))
        .map((segment) => getGapM(deadEnd, segment));
      return { deadEnd, gapM: Math.min(...gapsM) };
    })
    .filter(({ gapM }) => gapM <= MAX_GAP_M);
}
