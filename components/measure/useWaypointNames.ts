import { useTranslation } from 'react-i18next';

import { usePark } from '@/components/ui/usePark';
import { getFilledWaypoints, isClosedRoute, type WaypointSlots } from '@/lib/measure/waypointSlots';
import { findTrail } from '@/lib/park/findTrail';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import type { Waypoint } from '@/lib/routing/types';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

interface WaypointNames {
  /** Returns the waypoint's own name, or that of the trail or way that it lies on. */
  getWaypointName(waypoint: Waypoint): string;
  /** Returns the default name of a route. `slots` must hold at least one waypoint. */
  getRouteName(slots: WaypointSlots): string;
}

export function useWaypointNames(): WaypointNames {
  const { t } = useTranslation('measure');
  const park = usePark();
  const routeNames = useAppStore(measureStore, (state) => state.routeNames);

  function getWaypointName(waypoint: Waypoint): string {
    if (waypoint.name !== null) return waypoint.name;
    const edge = getRoutingEngine().snapToNetwork(waypoint)?.edge;
    const trail = edge?.trailId ? findTrail(park, edge.trailId) : undefined;
    if (trail) return trail.name;
    return edge?.wayName ?? t(edge?.wayType === 'road' ? 'unnamedRoad' : 'unmarkedPath');
  }

  function getRouteName(slots: WaypointSlots): string {
    const routeName = routeNames.get(slots);
    if (routeName !== undefined) return routeName;
    const waypoints = getFilledWaypoints(slots);
    const start = getWaypointName(waypoints[0]);
    if (isClosedRoute(slots)) return t('loopName', { start });
    const end = getWaypointName(waypoints[waypoints.length - 1]);
    return start === end ? start : t('routeName', { start, end });
  }

  return { getWaypointName, getRouteName };
}
