import type { Poi } from '@/lib/park/types';

import type { Waypoint } from './types';

/** Returns the waypoint of `poi`: its access point, which is on its own side of any water. */
export function getPoiWaypoint({ name, accessPoint }: Poi): Waypoint {
  return { lat: accessPoint.lat, lon: accessPoint.lon, name };
}
