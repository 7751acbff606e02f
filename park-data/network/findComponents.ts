import { createAdjacency, getIncidentSegments, sumLengthsM } from './adjacency';
import type { Segment } from './types';

/** Returns the connected components of `segments`, longest first. */
export function findComponents(segments: readonly Segment[]): Segment[][] {
  const adjacency = createAdjacency(segments);
  const unvisitedSegments = new Set(segments);
  const components: Segment[][] = [];
  for (const firstSegment of segments) {
    if (!unvisitedSegments.delete(firstSegment)) continue;
    const component = [firstSegment];
    // The array is the breadth-first queue: the loop also visits the segments that it appends.
    for (const { from, to } of component) {
      const neighbors = [from, to].flatMap((vertex) => getIncidentSegments(adjacency, vertex));
      component.push(...neighbors.filter((neighbor) => unvisitedSegments.delete(neighbor)));
    }
    components.push(component);
  }
  return components
    .map((component) => ({ component, lengthM: sumLengthsM(component) }))
    .sort((first, second) => second.lengthM - first.lengthM)
    .map(({ component }) => component);
}
