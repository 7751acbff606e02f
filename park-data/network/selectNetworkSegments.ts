import type { LatLon } from '@/lib/geo/types';
import { MAX_SNAP_DISTANCE_M } from '@/lib/routing/createEdgeSnapper';
import { listVertices, sumLengthsM } from './adjacency';
import { connectNetwork } from './connectNetwork';
import type { ParkAreas } from './createParkAreas';
import type { PathFinder } from './createPathFinder';
import { findComponents } from './findComponents';
import { findDestinationLinks } from './findDestinationLinks';
import type { Segment } from './types';

/** A shorter component outside the park is a clipped street end and not worth a connector. */
const MIN_COMPONENT_LENGTH_M = 500;

interface NetworkInputs {
  /** The walkable segments that `pathFinder` searches. */
  candidates: readonly Segment[];
  pathFinder: PathFinder;
  areas: ParkAreas;
  trailSegments: readonly Segment[];
  /** The positions of the POIs, which the main component must reach. */
  destinations: readonly LatLon[];
}

export interface NetworkSegments {
  mainSegments: Segment[];
  /** The components with a footpath in the park that no mapped way joins to the main component. */
  isolatedComponents: Segment[][];
}

/**
 * Selects the segments near the park, `trailSegments`, and the connectors that join the park's
 * footpaths, the trails and `destinations`. It drops the fragments that remain outside the park.
 */
export function selectNetworkSegments(inputs: NetworkInputs): NetworkSegments {
  const { candidates, pathFinder, areas, trailSegments, destinations } = inputs;
  const nearbySegments = candidates.filter(({ from }) => areas.isInSurroundings(from));
  const destinationVertices = destinations.flatMap(
    (position) => pathFinder.findNearestVertex(position, MAX_SNAP_DISTANCE_M) ?? [],
  );
  const linkSegments = findDestinationLinks(destinationVertices, pathFinder);
  const segments = [...new Set([...nearbySegments, ...trailSegments, ...linkSegments])];
  const hasParkFootpath = (component: Segment[]): boolean =>
    component.some(({ wayType, from }) => wayType !== 'road' && areas.isInPark(from));
  const targets = [
    ...findComponents(segments)
      .filter(
        (component) =>
          hasParkFootpath(component) || sumLengthsM(component) > MIN_COMPONENT_LENGTH_M,
      )
      .map(([firstSegment]) => firstSegment.from),
    ...listVertices(trailSegments),
    ...destinationVertices,
  ];
  const [mainSegments, ...otherComponents] = findComponents(
    connectNetwork(segments, targets, pathFinder),
  );
  return { mainSegments, isolatedComponents: otherComponents.filter(hasParkFootpath) };
}
