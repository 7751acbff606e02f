import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import type { Coordinate, LatLon } from '@/lib/geo/types';
import type { LocationFix } from '@/lib/location/types';
import { findPoi } from '@/lib/park/findPoi';
import { loadParkData } from '@/lib/park/loadParkData';
import type { Poi } from '@/lib/park/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

export const HELSINKI_CENTRE: LatLon = { lat: 60.17, lon: 24.94 };

const SEARCH_STEP_M = 25;

export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 60.3075,
    lon: 24.49917,
    accuracyM: 8,
    altitudeM: 60,
    courseDeg: null,
    timestampMs: Date.now(),
    ...overrides,
  };
}

/** Returns a position close to `origin` that is too far from every trail to snap to one. */
export function findOffTrailPosition(origin: LatLon): LatLon {
  for (let radiusM = SEARCH_STEP_M; ; radiusM += SEARCH_STEP_M) {
    const [west, south, east, north] = getBoundsAround(origin, radiusM);
    const candidates = [south, origin.lat, north].flatMap((lat) =>
      [west, origin.lon, east].map((lon) => ({ lat, lon })),
    );
    const position = candidates.find((candidate) => !getRoutingEngine().snapToNetwork(candidate));
    if (position) return position;
  }
}

/** Returns a walk of about 2 km, from the shelter at Holma-Saarijärvi to Haukkalampi's parking. */
export function getTestHike(): { destination: Poi; path: Coordinate[] } {
  const park = loadParkData();
  const start = findPoi(park, 'holma-saarijarvi-east-campfire')!;
  const destination = findPoi(park, 'haukkalampi-parking')!;
  const route = getRoutingEngine().measureRoute(start.accessPoint, destination.accessPoint);
  if (route.status !== 'ok') throw new Error(`The test hike has route status "${route.status}"`);
  return { destination, path: route.geometry };
}
