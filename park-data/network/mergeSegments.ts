import { createAdjacency, getIncidentSegments, getOppositeVertex } from './adjacency';
import type { Segment, SegmentPath, Vertex } from './types';

/**
 * Merges `segments` into edges. An edge ends at a junction, at a dead end, where the way's type or
 * name changes, and at each of `requiredNodes`.
 */
export function mergeSegments(
  segments: readonly Segment[],
  requiredNodes: ReadonlySet<Vertex>,
): SegmentPath[] {
  const adjacency = createAdjacency(segments);
  const unmergedSegments = new Set(segments);

  function isNode(vertex: Vertex): boolean {
    const incidentSegments = getIncidentSegments(adjacency, vertex);
    if (incidentSegments.length !== 2 || requiredNodes.has(vertex)) return true;
    const [first, second] = incidentSegments;
    return first.wayType !== second.wayType || first.wayName !== second.wayName;
  }

  function traceEdge(start: Vertex, firstSegment: Segment): SegmentPath {
    const edge: SegmentPath = { vertices: [start], segments: [] };
    let vertex = start;
    let segment: Segment | undefined = firstSegment;
    while (segment !== undefined) {
      unmergedSegments.delete(segment);
      vertex = getOppositeVertex(segment, vertex);
      edge.segments.push(segment);
      edge.vertices.push(vertex);
      segment = isNode(vertex)
        ? undefined
        : getIncidentSegments(adjacency, vertex).find((next) => unmergedSegments.has(next));
    }
    return edge;
  }

  const edges: SegmentPath[] = [];
  const vertices = [...adjacency.keys()];
  // The second pass over all vertices finds closed rings, which have no node.
  for (const start of [...vertices.filter(isNode), ...vertices]) {
    for (const segment of getIncidentSegments(adjacency, start)) {
      if (unmergedSegments.has(segment)) edges.push(traceEdge(start, segment));
    }
  }
  return edges;
}
