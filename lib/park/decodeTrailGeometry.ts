import type { Coordinate } from '@/lib/geo/types';
import { decodeCoordinates } from './coordinateCodec';
import { getEdgeIndex, isReversedReference } from './edgeReference';
import type { StoredGraph } from './storedTypes';

/** Joins the edges at `edgeReferences` into one path, without decoding the rest of `graph`. */
export function decodeTrailGeometry(
  graph: StoredGraph,
  edgeReferences: readonly number[],
): Coordinate[] {
  return edgeReferences.flatMap((reference, referenceIndex) => {
    const path = decodeCoordinates(graph.coordinateDeltas[getEdgeIndex(reference)]);
    if (isReversedReference(reference)) path.reverse();
    return referenceIndex === 0 ? path : path.slice(1);
  });
}
