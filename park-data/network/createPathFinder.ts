import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import type { LatLon } from '@/lib/geo/types';
import { createPositionIndex } from '../geometry/createPositionIndex';
import { listVertices } from './adjacency';
import type { Segment, SegmentPath, Vertex } from './types';

export interface PathFinder {
  findNearestVertex(position: LatLon, maxDistanceM: number): Vertex | undefined;
  /** Returns the path with the lowest total `getCost`, or null if the vertices are disconnected. */
  findPath(start: Vertex, end: Vertex, getCost: (segment: Segment) => number): SegmentPath | null;
}

/** Searches the non-empty `segments`. The build needs its own costs, before any graph exists. */
export function createPathFinder(segments: readonly Segment[]): PathFinder {
  const vertices = listVertices(segments);
  const vertexIndex = createPositionIndex(vertices);
  const graph = createGraph<Vertex, Segment>();
  for (const vertex of vertices) graph.addNode(vertex.id, vertex);
  for (const segment of segments) graph.addLink(segment.from.id, segment.to.id, segment);

  function getSegment(first: Vertex, second: Vertex): Segment {
    return (graph.getLink(first.id, second.id) ?? graph.getLink(second.id, first.id))!.data;
  }

  return {
    findNearestVertex(position, maxDistanceM) {
      const index = vertexIndex.findNearest(position, maxDistanceM);
      return index === undefined ? undefined : vertices[index];
    },
    findPath(start, end, getCost) {
      const search = aStar(graph, { distance: (_from, _to, link) => getCost(link.data) });
      // aStar lists the nodes from `end` to `start`.
      const path = search
        .find(start.id, end.id)
        .map((node) => node.data)
        .reverse();
      if (path.length === 0) return null;
      return {
        vertices: path,
        segments: path.slice(1).map((vertex, index) => getSegment(path[index], vertex)),
      };
    },
  };
}
