import { getBounds } from '@/lib/geo/getBounds';
import { isFarFromPark } from '@/lib/location/isFarFromPark';
import type { CameraTarget } from '@/lib/map/types';

import type { Destination, Directions } from './types';

/** Shows the destination together with the paths around it. */
const DESTINATION_ZOOM = 15;

/** Frames the hiker, the destination and the way between them, or the destination alone. */
export function getDestinationCameraTarget(
  destination: Destination,
  directions: Directions | null,
): CameraTarget {
  if (
    !directions ||
    directions.remaining.status === 'arrived' ||
    isFarFromPark(directions.position)
  ) {
    return { type: 'center', center: destination, zoom: DESTINATION_ZOOM };
  }
  const { position, remaining } = directions;
  const path = remaining.status === 'ok' ? remaining.route.geometry : [];
  return {
    type: 'bounds',
    bounds: getBounds([position, destination, ...path]),
    hasEdgeMarkers: true,
  };
}
