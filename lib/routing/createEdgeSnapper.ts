import Flatbush from 'flatbush';

import type { SlicedTask } from '@/lib/async/runInSlices';
import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { interpolateCoordinate } from '@/lib/geo/interpolateCoordinate';
import { measurePath } from '@/lib/geo/measurePath';
import { projectOntoPath, type PathProjection } from '@/lib/geo/projectOntoPath';
import type { LatLon } from '@/lib/geo/types';
import type { Graph } from '@/lib/park/types';

import type { NetworkPoint } from './types';

/** Farther than this from every edge, a position is off trail. */
export const MAX_SNAP_DISTANCE_M = 150;

/** About 1 ms of indexing without a JIT. */
const EDGES_PER_STEP = 256;

function* indexEdges({ coordinates, edges }: Graph): SlicedTask<Flatbush> {
  const index = new Flatbush(edges.length);
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
    if (edgeIndex % EDGES_PER_STEP === 0) yield edgeIndex / edges.length;
    const { coords } = edges[edgeIndex];
    let { lon: west, lat: south, lon: east, lat: north } = coordinates[coords[0]];
    for (let vertexIndex = coords[0] + 1; vertexIndex <= coords[1]; vertexIndex++) {
      const { lat, lon } = coordinates[vertexIndex];
      if (lon < west) west = lon;
      else if (lon > east) east = lon;
      if (lat < south) south = lat;
      else if (lat > north) north = lat;
    }
    index.add(west, south, east, north);
  }
  yield 1;
  index.finish();
  return index;
}

/** Returns a function that finds the nearest point on any edge of `graph`. */
export function* createEdgeSnapper(
  graph: Graph,
): SlicedTask<(position: LatLon) => NetworkPoint | null> {
  const { coordinates, edges } = graph;
  const index = yield* indexEdges(graph);

  function projectOntoEdge(position: LatLon, edgeIndex: number): PathProjection {
    const { coords } = edges[edgeIndex];
    return projectOntoPath(position, coordinates, coords[0], coords[1]);
  }

  return function snapToNetwork(position) {
    if (!Number.isFinite(position.lat) || !Number.isFinite(position.lon)) return null;

    // The edge with the nearest bounding box limits the radius in which a nearer edge can lie.
    let edgeIndex = index.neighbors(position.lon, position.lat, 1)[0];
    let nearest = projectOntoEdge(position, edgeIndex);
    const radiusM = Math.min(nearest.distanceM, MAX_SNAP_DISTANCE_M);
    for (const candidateIndex of index.search(...getBoundsAround(position, radiusM))) {
      const candidate = projectOntoEdge(position, candidateIndex);
      if (candidate.distanceM < nearest.distanceM) {
        nearest = candidate;
        edgeIndex = candidateIndex;
      }
    }
    if (nearest.distanceM > MAX_SNAP_DISTANCE_M) return null;

    const edge = edges[edgeIndex];
    const { segmentIndex, fraction } = nearest;
    const segmentStart = coordinates[segmentIndex];
    const segmentEnd = coordinates[segmentIndex + 1];
    const offsetM =
      measurePath(coordinates.slice(edge.coords[0], segmentIndex + 1)).distanceM +
      fraction * getDistanceM(segmentStart, segmentEnd);
    return {
      coordinate: interpolateCoordinate(segmentStart, segmentEnd, fraction),
      edge,
      edgeIndex,
      offsetM: Math.min(offsetM, edge.lengthM),
      snapDistanceM: nearest.distanceM,
    };
  };
}
