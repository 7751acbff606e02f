import type { Adjacency, Segment, Vertex } from './types';

export function createAdjacency(segments: Iterable<Segment>): Adjacency {
  const adjacency: Adjacency = new Map();
  for (const segment of segments) {
    for (const vertex of [segment.from, segment.to]) {
      adjacency.set(vertex, [...getIncidentSegments(adjacency, vertex), segment]);
    }
  }
  return adjacency;
}

/** Returns each vertex of `segments` once. */
export function listVertices(segments: readonly Segment[]): Vertex[] {
  return [...new Set(segments.flatMap(({ from, to }) => [from, to]))];
}

export function getIncidentSegments(adjacency: Adjacency, vertex: Vertex): Segment[] {
  return adjacency.get(vertex) ?? [];
}

export function getOppositeVertex(segment: Segment, vertex: Vertex): Vertex {
  return segment.from === vertex ? segment.to : segment.from;
}

export function sumLengthsM(segments: Iterable<{ lengthM: number }>): number {
  return [...segments].reduce((totalM, { lengthM }) => totalM + lengthM, 0);
}
