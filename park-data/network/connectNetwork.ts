import { listVertices } from './adjacency';
import type { PathFinder } from './createPathFinder';
import { findComponents } from './findComponents';
import type { Segment, Vertex } from './types';

/** A connector follows existing segments where it can, without wandering far along them. */
const EXISTING_SEGMENT_COST_FACTOR = 0.3;

/**
 * Returns `segments` and the connectors that join `targets` to the longest component.
 * A target that `pathFinder` cannot join stays disconnected.
 */
export function connectNetwork(
  segments: readonly Segment[],
  targets: readonly Vertex[],
  pathFinder: PathFinder,
): Segment[] {
  const network = new Set(segments);
  const components = findComponents(segments);
  const root = components[0][0].from;
  const componentVertices = components.map((component) => new Set(listVertices(component)));
  const connectedVertices = new Set(componentVertices[0]);
  const getCost = (segment: Segment): number =>
    segment.lengthM * (network.has(segment) ? EXISTING_SEGMENT_COST_FACTOR : 1);

  for (const target of targets) {
    if (connectedVertices.has(target)) continue;
    const path = pathFinder.findPath(target, root, getCost);
    if (path === null) continue;
    const joinIndex = path.vertices.findIndex((vertex) => connectedVertices.has(vertex));
    for (const segment of path.segments.slice(0, joinIndex)) network.add(segment);
    for (const vertex of path.vertices.slice(0, joinIndex)) {
      const component = componentVertices.find((vertices) => vertices.has(vertex));
      for (const joinedVertex of component ?? [vertex]) connectedVertices.add(joinedVertex);
    }
  }
  return [...network];
}
