import { createEdgeReference } from '@/lib/park/edgeReference';
import type { Segment, SegmentPath, Vertex } from './types';

/** Returns the ends of `path` and the vertices where it turns back. Edges must end at these. */
export function findTurningVertices({ vertices }: SegmentPath): Vertex[] {
  return vertices.filter(
    (_vertex, index) =>
      index === 0 || index === vertices.length - 1 || vertices[index - 1] === vertices[index + 1],
  );
}

/** Expresses `path` as references to `edges`, each of which it must traverse whole or not at all. */
export function findEdgeReferences(
  path: SegmentPath,
  edges: readonly SegmentPath[],
  edgeIndexBySegment: ReadonlyMap<Segment, number>,
): number[] {
  const references: number[] = [];
  let index = 0;
  while (index < path.segments.length) {
    const edgeIndex = edgeIndexBySegment.get(path.segments[index])!;
    const { vertices, segments } = edges[edgeIndex];
    const isForward = vertices[0] === path.vertices[index] && segments[0] === path.segments[index];
    references.push(createEdgeReference(edgeIndex, !isForward));
    index += segments.length;
  }
  return references;
}
