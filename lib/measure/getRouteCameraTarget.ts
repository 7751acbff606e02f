import { getBounds } from '@/lib/geo/getBounds';
import type { CameraTarget } from '@/lib/map/types';
import type { Route } from '@/lib/routing/types';

import { getFilledWaypoints, type WaypointSlots } from './waypointSlots';

/** Frames `route`, or without one the waypoints. Returns null if there is nothing to frame. */
export function getRouteCameraTarget(
  slots: WaypointSlots,
  route: Route | null,
): CameraTarget | null {
  const waypoints = getFilledWaypoints(slots);
  if (waypoints.length === 0) return null;
  if (waypoints.length === 1 || route?.distanceM === 0)
    return { type: 'center', center: waypoints[0] };
  return { type: 'bounds', bounds: getBounds(route?.geometry ?? waypoints), hasEdgeMarkers: true };
}
