import type { Route, RouteFailure, RoutingEngine, WaypointRoute } from '@/lib/routing/types';

import { getFilledWaypoints, MIN_WAYPOINT_COUNT, type WaypointSlots } from './waypointSlots';

export interface SlotsMeasurement {
  /** Null with fewer than two waypoints, or after a `failure`. */
  route: WaypointRoute | null;
  /** The leg that ends at each slot, if any. */
  legsBySlot: (Route | undefined)[];
  failure: (RouteFailure & { fromIndex: number; toIndex: number }) | null;
}

/** Measures the route through the filled `slots`; it skips the empty ones. */
export function measureSlots(engine: RoutingEngine, slots: WaypointSlots): SlotsMeasurement {
  const filledIndexes = slots.flatMap((slot, index) => (slot ? [index] : []));
  if (filledIndexes.length < MIN_WAYPOINT_COUNT)
    return { route: null, legsBySlot: [], failure: null };

  const result = engine.measureWaypoints(getFilledWaypoints(slots));
  if (result.status !== 'ok') {
    const [fromIndex, toIndex] = filledIndexes.slice(result.legIndex);
    return { route: null, legsBySlot: [], failure: { status: result.status, fromIndex, toIndex } };
  }
  const legsBySlot = slots.map((_, index) => result.legs[filledIndexes.indexOf(index) - 1]);
  return { route: result, legsBySlot, failure: null };
}
