import type { Route } from './types';

/** Concatenates one or more `routes`, each of which starts where the previous one ends. */
export function joinRoutes(routes: readonly Route[]): Route {
  return routes.reduce((joined, route) => ({
    distanceM: joined.distanceM + route.distanceM,
    ascentM: joined.ascentM + route.ascentM,
    descentM: joined.descentM + route.descentM,
    geometry: joined.geometry.concat(route.geometry.slice(1)),
    edges: joined.edges.concat(route.edges),
  }));
}
