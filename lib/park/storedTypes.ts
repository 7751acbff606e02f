import type { LocalizedText } from '@/lib/i18n/languages';
import type { LocalizedLink, LocalizedPoi } from './localizedTypes';
import type { Trail, TrailPoint } from './types';

/**
 * The graph as columns with one item for each edge. Hermes keeps an array literal of up to
 * 65,535 primitives as one buffer in the bytecode, and compiles instructions for each further item.
 */
export interface StoredGraph {
  fromNodes: number[];
  toNodes: number[];
  /** Indexes into `WAY_TYPES`. */
  wayTypeIndexes: number[];
  wayNames: (string | null)[];
  lengthsM: number[];
  ascentsM: number[];
  descentsM: number[];
  /** The `encodeCoordinates` output of each edge. */
  coordinateDeltas: number[][];
  restrictedEdgeIndexes: number[];
}

export interface StoredTrailPoint extends Omit<TrailPoint, 'id' | 'trailId' | 'name'> {
  name: LocalizedText;
}

export interface StoredTrail extends Omit<
  Trail,
  'name' | 'startName' | 'links' | 'geometry' | 'pointIds'
> {
  name: LocalizedText;
  startName: LocalizedText;
  links: LocalizedLink[];
  /** The edges in walking order, as `createEdgeReference` values. */
  edgeReferences: number[];
  points: StoredTrailPoint[];
}

/** The content of assets/park: each property is one JSON file. */
export interface StoredPark {
  graph: StoredGraph;
  trails: StoredTrail[];
  pois: LocalizedPoi[];
}
