import type { LatLon } from '@/lib/geo/types';
import type { Waypoint } from '@/lib/routing/types';

/** Returns the waypoints of a saved measurement. Without `waypoints`, they are its `start` and `end`. */
export function getSavedWaypoints(measurement: {
  start: LatLon;
  end: LatLon;
  waypoints?: Waypoint[];
}): Waypoint[] {
  const { start, end, waypoints } = measurement;
  return waypoints ?? [start, end].map(({ lat, lon }) => ({ lat, lon, name: null }));
}
