import type { CompassPoint } from '@/lib/geo/getCompassPoint';
import type { LatLon } from '@/lib/geo/types';
import type { Route } from '@/lib/routing/types';

/** Where the hiker is heading: a POI, or a saved place if `poiId` is null. */
export interface Destination extends LatLon {
  name: string;
  poiId: string | null;
}

/** A POI is reached at its `accessPoint`, which can be far from a lake's or a hill's centre. */
export type RouteTarget = LatLon & { accessPoint?: LatLon };

export interface StraightLine {
  distanceM: number;
  compassPoint: CompassPoint;
}

export interface RouteAhead {
  status: 'ok';
  route: Route;
  movingMinutes: number;
  unmarkedDistanceM: number;
  /** From the hiker to the start of `route`. */
  lineToTrail: StraightLine;
}

export type RemainingRoute =
  RouteAhead | { status: 'arrived' | 'off_trail' | 'disconnected'; lineToTarget: StraightLine };

/** The way to a destination from the hiker's `position`. */
export interface Directions {
  position: LatLon;
  remaining: RemainingRoute;
}
