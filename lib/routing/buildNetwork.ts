import type { SlicedTask } from '@/lib/async/runInSlices';
import type { Coordinate } from '@/lib/geo/types';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { GraphEdge, ParkData } from '@/lib/park/types';

import type { Network, Surface } from './types';

type Adjacency = Pick<Network, 'firstArcs' | 'arcEdges' | 'arcTargetNodes'>;

function getSurface(edge: GraphEdge, markedTrailIds: ReadonlySet<string>): Surface {
  // `trailId` is a marked trail if any trail on the edge is.
  if (edge.trailId !== null && markedTrailIds.has(edge.trailId)) return 'marked';
  return edge.wayType === 'road' ? 'road' : 'unmarked';
}

/** Builds the adjacency lists in compressed sparse row form. */
function buildAdjacency(nodeCount: number, fromNodes: Int32Array, toNodes: Int32Array): Adjacency {
  const edgeCount = fromNodes.length;
  const firstArcs = new Int32Array(nodeCount + 1);
  for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex++) {
    firstArcs[fromNodes[edgeIndex] + 1]++;
    firstArcs[toNodes[edgeIndex] + 1]++;
  }
  for (let node = 0; node < nodeCount; node++) firstArcs[node + 1] += firstArcs[node];

  const arcEdges = new Int32Array(2 * edgeCount);
  const arcTargetNodes = new Int32Array(2 * edgeCount);
  const nextArcs = firstArcs.slice();
  function addArc(edgeIndex: number, sourceNode: number, targetNode: number): void {
    const arc = nextArcs[sourceNode]++;
    arcEdges[arc] = edgeIndex;
    arcTargetNodes[arc] = targetNode;
  }
  for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex++) {
    addArc(edgeIndex, fromNodes[edgeIndex], toNodes[edgeIndex]);
    addArc(edgeIndex, toNodes[edgeIndex], fromNodes[edgeIndex]);
  }
  return { firstArcs, arcEdges, arcTargetNodes };
}

export function* buildNetwork(park: Pick<ParkData, 'graph' | 'trails'>): SlicedTask<Network> {
  const { coordinates, edges } = park.graph;
  const markedTrailIds = new Set(park.trails.filter(isMarkedTrail).map((trail) => trail.id));
  const nodesById = new Map<string, number>();
  const nodeCoordinates: Coordinate[] = [];

  function registerNode(nodeId: string, coordinateIndex: number): number {
    let node = nodesById.get(nodeId);
    if (node === undefined) {
      node = nodeCoordinates.push(coordinates[coordinateIndex]) - 1;
      nodesById.set(nodeId, node);
    }
    return node;
  }

  const edgeLengthsM = new Float64Array(edges.length);
  const edgeFromNodes = new Int32Array(edges.length);
  const edgeToNodes = new Int32Array(edges.length);
  edges.forEach((edge, edgeIndex) => {
    edgeLengthsM[edgeIndex] = edge.lengthM;
    edgeFromNodes[edgeIndex] = registerNode(edge.fromNode, edge.coords[0]);
    edgeToNodes[edgeIndex] = registerNode(edge.toNode, edge.coords[1]);
  });
  yield 0.5;

  return {
    coordinates,
    edges,
    edgeSurfaces: edges.map((edge) => getSurface(edge, markedTrailIds)),
    edgeLengthsM,
    edgeFromNodes,
    edgeToNodes,
    nodeCoordinates,
    ...buildAdjacency(nodeCoordinates.length, edgeFromNodes, edgeToNodes),
  };
}
