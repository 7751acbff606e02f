import type { SlicedTask } from '@/lib/async/runInSlices';
import type { Coordinate } from '@/lib/geo/types';
import { decodeCoordinates } from './coordinateCodec';
import { getEdgeIndex } from './edgeReference';
import type { StoredGraph, StoredTrail } from './storedTypes';
import { type Graph, type GraphEdge, WAY_TYPES } from './types';

/** About 1 ms of decoding without a JIT. */
const EDGES_PER_STEP = 64;

/** Expands `stored`. Each edge lists the ids of its `trails` in the order of `trails`. */
export function* decodeGraph(
  stored: StoredGraph,
  trails: readonly StoredTrail[],
): SlicedTask<Graph> {
  const edgeCount = stored.fromNodes.length;
  const coordinates: Coordinate[] = [];
  const edges: GraphEdge[] = [];
  for (let index = 0; index < edgeCount; index++) {
    if (index % EDGES_PER_STEP === 0) yield index / edgeCount;
    const startIndex = coordinates.length;
    coordinates.push(...decodeCoordinates(stored.coordinateDeltas[index]));
    edges.push({
      fromNode: String(stored.fromNodes[index]),
      toNode: String(stored.toNodes[index]),
      trailId: null,
      trailIds: [],
      wayType: WAY_TYPES[stored.wayTypeIndexes[index]],
      wayName: stored.wayNames[index],
      isRestricted: false,
      lengthM: stored.lengthsM[index],
      ascentM: stored.ascentsM[index],
      descentM: stored.descentsM[index],
      coords: [startIndex, coordinates.length - 1],
    });
  }

  for (const index of stored.restrictedEdgeIndexes) edges[index].isRestricted = true;
  for (const { id, edgeReferences } of trails) {
    for (const reference of edgeReferences) {
      const edge = edges[getEdgeIndex(reference)];
      edge.trailId ??= id;
      if (!edge.trailIds.includes(id)) edge.trailIds.push(id);
    }
  }
  return { coordinates, edges };
}
