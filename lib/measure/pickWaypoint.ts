import type { LatLon } from '@/lib/geo/types';
import { findPoi } from '@/lib/park/findPoi';
import type { ParkData } from '@/lib/park/types';
import type { RoutingEngine, Waypoint } from '@/lib/routing/types';

/** A position that the hiker picked. A saved place has this shape. */
export interface PickedPosition extends LatLon {
  name?: string;
  poiId?: string | null;
}

/** Returns the waypoint on the network for `picked`, or null if it is off trail. */
export function pickWaypoint(
  park: ParkData,
  engine: RoutingEngine,
  picked: PickedPosition,
): Waypoint | null {
  const poi = picked.poiId ? findPoi(park, picked.poiId) : undefined;
  const position = poi?.accessPoint ?? engine.snapToNetwork(picked)?.coordinate;
  if (!position) return null;
  return { lat: position.lat, lon: position.lon, name: picked.name ?? poi?.name ?? null };
}
