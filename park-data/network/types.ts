import type { LatLon } from '@/lib/geo/types';
import type { WayType } from '@/lib/park/types';

/** A source way that a hiker may walk. */
export interface Way {
  positions: LatLon[];
  wayType: WayType;
  wayName: string | null;
}

export interface Vertex extends LatLon {
  /** Unique within the result of `createSegments`. */
  id: number;
}

/** A straight, undirected piece of a way. */
export interface Segment {
  from: Vertex;
  to: Vertex;
  lengthM: number;
  wayType: WayType;
  wayName: string | null;
}

/** The segments that meet at each vertex. */
export type Adjacency = Map<Vertex, Segment[]>;

/** Consecutive segments. `segments[index]` joins `vertices[index]` and `vertices[index + 1]`. */
export interface SegmentPath {
  vertices: Vertex[];
  segments: Segment[];
}
