import { measurePath } from '@/lib/geo/measurePath';
import { encodeCoordinates } from '@/lib/park/coordinateCodec';
import type { StoredGraph } from '@/lib/park/storedTypes';
import { WAY_TYPES } from '@/lib/park/types';
import type { NetworkEdge } from '../network/buildNetwork';

/** Converts `edges` to the stored form, numbering their nodes from 0 in order of appearance. */
export function encodeGraph(edges: readonly NetworkEdge[]): StoredGraph {
  const vertexIds = new Set(edges.flatMap((edge) => [edge.fromVertexId, edge.toVertexId]));
  const nodeByVertexId = new Map([...vertexIds].map((vertexId, node) => [vertexId, node]));
  const metrics = edges.map(({ geometry }) => measurePath(geometry));
  return {
    fromNodes: edges.map(({ fromVertexId }) => nodeByVertexId.get(fromVertexId)!),
    toNodes: edges.map(({ toVertexId }) => nodeByVertexId.get(toVertexId)!),
    wayTypeIndexes: edges.map(({ wayType }) => WAY_TYPES.indexOf(wayType)),
    wayNames: edges.map(({ wayName }) => wayName),
    lengthsM: metrics.map(({ distanceM }) => distanceM),
    ascentsM: metrics.map(({ ascentM }) => ascentM),
    descentsM: metrics.map(({ descentM }) => descentM),
    coordinateDeltas: edges.map(({ geometry }) => encodeCoordinates(geometry)),
    restrictedEdgeIndexes: edges.flatMap(({ isRestricted }, index) => (isRestricted ? index : [])),
  };
}
