import type { MapOverlay } from '@/lib/map/types';
import type { Route } from '@/lib/routing/types';

import { getWaypointLabel, isClosedRoute, type WaypointSlots } from './waypointSlots';

/** Returns the line of `route` and a lettered pin for each waypoint. */
export function getRouteOverlay(slots: WaypointSlots, route: Route | null): MapOverlay {
  // The last pin of a closed route would hide the first.
  const pinnedSlots = isClosedRoute(slots) ? slots.slice(0, -1) : slots;
  return {
    routeLines: route ? [route.geometry] : [],
    pins: pinnedSlots.flatMap((slot, index) =>
      slot ? [{ lat: slot.lat, lon: slot.lon, label: getWaypointLabel(index) }] : [],
    ),
  };
}
