import FlatQueue from 'flatqueue';

import type { LatLon } from '@/lib/geo/types';

import { createCostBound } from './createCostBound';
import type { EdgePosition, EdgeSpan, Network } from './types';

/** The parent edge of a node that is unreached, or reached directly from the source. */
export const NO_EDGE = -1;

/**
 * Dijkstra's algorithm from a position on an edge. The search is incremental: each query settles
 * only the nodes that it needs, and the next query continues from there.
 */
export class DijkstraSearch {
  /** The lowest known cost of each node. It is final once the node is in `settledNodes`. */
  readonly nodeCosts: Float64Array;
  readonly parentEdges: Int32Array;
  /** Every node comes after its parent. Dead ends are left out. */
  readonly settledNodes: number[] = [];
  private readonly queue = new FlatQueue<number>();
  private readonly isSettled: Uint8Array;
  private readonly getCostBound: ((node: number) => number) | undefined;

  /**
   * `edgeCosts` holds the cost of each whole edge, which is at least its length. A part of an edge
   * costs proportionally less. With a `goal`, nodes towards it are settled first (the A* order),
   * and the search answers queries for that position only.
   */
  constructor(
    private readonly network: Network,
    private readonly edgeCosts: Float64Array,
    private readonly source: EdgePosition,
    goal?: LatLon,
  ) {
    this.nodeCosts = new Float64Array(network.nodeCoordinates.length).fill(Infinity);
    this.parentEdges = new Int32Array(network.nodeCoordinates.length).fill(NO_EDGE);
    this.isSettled = new Uint8Array(network.nodeCoordinates.length);
    this.getCostBound = goal && createCostBound(network, goal);
    for (const node of this.getEdgeNodes(source)) {
      this.nodeCosts[node] = this.getSpanCost(this.getSpanToNode(source, node));
      this.queue.push(node, this.nodeCosts[node] + (this.getCostBound?.(node) ?? 0));
    }
  }

  /**
   * Settles the nodes that cost at most `maxCost`. Stops early once `maxNodeCount` nodes are
   * settled, or after `stopNodeA` or `stopNodeB`.
   */
  settleNodes(maxCost: number, maxNodeCount = Infinity, stopNodeA = -1, stopNodeB = -1): void {
    const { firstArcs, arcEdges, arcTargetNodes } = this.network;
    const { edgeCosts, nodeCosts, parentEdges, settledNodes, isSettled, queue, getCostBound } =
      this;
    while (queue.length > 0 && queue.peekValue()! <= maxCost) {
      const node = queue.pop()!;
      // The queue has no decrease-key operation, so it also holds superseded entries.
      if (isSettled[node] === 1) continue;
      isSettled[node] = 1;
      settledNodes.push(node);
      const cost = nodeCosts[node];
      for (let arc = firstArcs[node], endArc = firstArcs[node + 1]; arc < endArc; arc++) {
        const neighbour = arcTargetNodes[arc];
        const neighbourCost = cost + edgeCosts[arcEdges[arc]];
        if (neighbourCost < nodeCosts[neighbour]) {
          nodeCosts[neighbour] = neighbourCost;
          parentEdges[neighbour] = arcEdges[arc];
          // Almost a third of the nodes are dead ends, from which there is nothing to explore.
          if (firstArcs[neighbour + 1] - firstArcs[neighbour] > 1)
            queue.push(neighbour, neighbourCost + (getCostBound?.(neighbour) ?? 0));
        }
      }
      if (node === stopNodeA || node === stopNodeB || settledNodes.length >= maxNodeCount) return;
    }
  }

  /** Returns the lowest cost of `target`, or Infinity if it is unreachable within `maxCost`. */
  findCost(target: EdgePosition, maxCost = Infinity): number {
    const [fromNode, toNode] = this.getEdgeNodes(target);
    let { cost } = this.getBestApproach(target);
    while (this.queue.length > 0 && this.queue.peekValue()! <= Math.min(cost, maxCost)) {
      this.settleNodes(Math.min(cost, maxCost), Infinity, fromNode, toNode);
      cost = this.getBestApproach(target).cost;
    }
    return cost <= maxCost ? cost : Infinity;
  }

  /** Returns the lowest-cost path from the source to `target`, or null if there is none. */
  findPath(target: EdgePosition): EdgeSpan[] | null {
    if (this.findCost(target) === Infinity) return null;
    const { node, lastSpan } = this.getBestApproach(target);
    return node === null ? [lastSpan] : [...this.tracePath(node), lastSpan];
  }

  /** Returns the path from the source to `endNode`, which must be settled. */
  tracePath(endNode: number): EdgeSpan[] {
    const { edgeFromNodes, edgeToNodes, edgeLengthsM } = this.network;
    const spans: EdgeSpan[] = [];
    let node = endNode;
    while (this.parentEdges[node] !== NO_EDGE) {
      const edgeIndex = this.parentEdges[node];
      const isForward = edgeToNodes[edgeIndex] === node;
      const lengthM = edgeLengthsM[edgeIndex];
      spans.push({
        edgeIndex,
        startOffsetM: isForward ? 0 : lengthM,
        endOffsetM: isForward ? lengthM : 0,
      });
      node = isForward ? edgeFromNodes[edgeIndex] : edgeToNodes[edgeIndex];
    }
    spans.push(this.getSpanToNode(this.source, node));
    return spans.reverse();
  }

  /** Picks the cheapest known way onto the edge of `target`; a null `node` never leaves that edge. */
  private getBestApproach(target: EdgePosition): {
    node: number | null;
    lastSpan: EdgeSpan;
    cost: number;
  } {
    const { edgeIndex, offsetM: endOffsetM } = target;
    let node: number | null = null;
    let lastSpan = { edgeIndex, startOffsetM: this.source.offsetM, endOffsetM };
    let cost = edgeIndex === this.source.edgeIndex ? this.getSpanCost(lastSpan) : Infinity;
    for (const edgeNode of this.getEdgeNodes(target)) {
      const startOffsetM = this.getSpanToNode(target, edgeNode).endOffsetM;
      const span = { edgeIndex, startOffsetM, endOffsetM };
      const costViaNode = this.nodeCosts[edgeNode] + this.getSpanCost(span);
      if (costViaNode < cost) [node, lastSpan, cost] = [edgeNode, span, costViaNode];
    }
    return { node, lastSpan, cost };
  }

  /** Returns the nodes of the edge at `position`: one for a closed edge, otherwise two. */
  private getEdgeNodes({ edgeIndex }: EdgePosition): number[] {
    const fromNode = this.network.edgeFromNodes[edgeIndex];
    const toNode = this.network.edgeToNodes[edgeIndex];
    return fromNode === toNode ? [fromNode] : [fromNode, toNode];
  }

  /** Returns the span from a position to `node` of its edge; on a closed edge, the shorter one. */
  private getSpanToNode({ edgeIndex, offsetM }: EdgePosition, node: number): EdgeSpan {
    const { edgeFromNodes, edgeToNodes, edgeLengthsM } = this.network;
    const lengthM = edgeLengthsM[edgeIndex];
    const isClosed = edgeFromNodes[edgeIndex] === edgeToNodes[edgeIndex];
    const isBackward = isClosed ? offsetM <= lengthM / 2 : node === edgeFromNodes[edgeIndex];
    return { edgeIndex, startOffsetM: offsetM, endOffsetM: isBackward ? 0 : lengthM };
  }

  private getSpanCost({ edgeIndex, startOffsetM, endOffsetM }: EdgeSpan): number {
    if (startOffsetM === endOffsetM) return 0;
    const fraction = Math.abs(endOffsetM - startOffsetM) / this.network.edgeLengthsM[edgeIndex];
    return fraction * this.edgeCosts[edgeIndex];
  }
}
