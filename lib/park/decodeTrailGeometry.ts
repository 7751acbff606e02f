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
    const edgeIndex = getEdgeIndex(reference);
    const path = decodeCoordinates(
      graph.coordinateDeltas,
      graph.coordinateStartIndexes[edgeIndex],
      graph.coordinateStartIndexes[edgeIndex + 1],
    );
    if (isReversedReference(reference)) path.reverse();
    return referenceIndex === 0 ? path : path.slice(1);
  });
}
