import { getCoordinateAtDistance, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import { measurePath } from '@/lib/geo/measurePath';
import type { Coordinate, PathMetrics } from '@/lib/geo/types';

import type { EdgeSpan, Network, Route } from './types';

/** A shorter distance is floating-point error from snapping onto a vertex. */
const MIN_SEGMENT_LENGTH_M = 1e-6;

/** Returns the geometry of `span` in walking order. */
function getSpanGeometry({ coordinates, edges }: Network, span: EdgeSpan): Coordinate[] {
  const { coords, lengthM } = edges[span.edgeIndex];
  const lowOffsetM = Math.min(span.startOffsetM, span.endOffsetM);
  const highOffsetM = Math.max(span.startOffsetM, span.endOffsetM);
  let path = coordinates.slice(coords[0], coords[1] + 1);
  if (lowOffsetM > 0 || highOffsetM < lengthM) {
    const offsetsM = getCumulativeDistancesM(path);
    const innerVertices = path.filter(
      (_, index) =>
        offsetsM[index] > lowOffsetM + MIN_SEGMENT_LENGTH_M &&
        offsetsM[index] < highOffsetM - MIN_SEGMENT_LENGTH_M,
    );
    path = [
      getCoordinateAtDistance(path, offsetsM, lowOffsetM),
      ...innerVertices,
      getCoordinateAtDistance(path, offsetsM, highOffsetM),
    ];
  }
  return span.endOffsetM < span.startOffsetM ? path.reverse() : path;
}

/** Returns the figures of `span`, whose geometry is `path`. Those of a whole edge come from the park data. */
function measureSpan(network: Network, span: EdgeSpan, path: readonly Coordinate[]): PathMetrics {
  const { lengthM, ascentM, descentM } = network.edges[span.edgeIndex];
  const signedLengthM = span.endOffsetM - span.startOffsetM;
  if (signedLengthM === lengthM) return { distanceM: lengthM, ascentM, descentM };
  if (signedLengthM === -lengthM)
    return { distanceM: lengthM, ascentM: descentM, descentM: ascentM };
  return measurePath(path);
}

/** Builds the geometry and figures of consecutive `spans`, of which there must be at least one. */
export function buildRoute(network: Network, spans: readonly EdgeSpan[]): Route {
  const firstPath = getSpanGeometry(network, spans[0]);
  const geometry = [firstPath[0]];
  const route: Route = { distanceM: 0, ascentM: 0, descentM: 0, geometry, edges: [] };
  for (const span of spans) {
    const { edgeIndex, startOffsetM, endOffsetM } = span;
    if (Math.abs(endOffsetM - startOffsetM) < MIN_SEGMENT_LENGTH_M) continue;
    const path = span === spans[0] ? firstPath : getSpanGeometry(network, span);
    const { distanceM, ascentM, descentM } = measureSpan(network, span, path);
    route.distanceM += distanceM;
    route.ascentM += ascentM;
    route.descentM += descentM;
    for (let index = 1; index < path.length; index++) geometry.push(path[index]);
    const edge = network.edges[edgeIndex];
    const surface = network.edgeSurfaces[edgeIndex];
    route.edges.push({ edgeIndex, startOffsetM, endOffsetM, edge, surface, distanceM });
  }
  if (geometry.length === 1) geometry.push(geometry[0]);
  return route;
}
