import { fromLonLat } from '@/lib/map/geoJson';
import type { WayType } from '@/lib/park/types';
import type { BikeRuns } from '../curation/networkCuration';
import type { Sources } from '../sources/readSources';
import type { Way } from './types';

/** The OSM `highway` values that are open to walkers. Motorways, trunks and bridleways are absent. */
const WAY_TYPE_BY_HIGHWAY: Partial<Record<string, WayType>> = {
  path: 'path',
  footway: 'path',
  cycleway: 'path',
  pedestrian: 'path',
  steps: 'path',
  track: 'track',
  service: 'road',
  living_street: 'road',
  residential: 'road',
  unclassified: 'road',
  road: 'road',
  tertiary: 'road',
  secondary: 'road',
  primary: 'road',
};

function isBikeRun({ positions, wayName }: Way, { names, bounds }: BikeRuns): boolean {
  if (wayName !== null) return names.includes(wayName);
  const [west, south, east, north] = bounds;
  return positions.every(({ lat, lon }) => lon > west && lon < east && lat > south && lat < north);
}

/** Returns the walkable `ways`, without driveways and `bikeRuns`. */
export function selectWalkableWays(ways: Sources['ways'], bikeRuns: BikeRuns): Way[] {
  return ways.features
    .flatMap(({ geometry, properties: { highway, service, name } }) => {
      const wayType = WAY_TYPE_BY_HIGHWAY[highway];
      if (wayType === undefined || service === 'driveway') return [];
      return { positions: geometry.coordinates.map(fromLonLat), wayType, wayName: name ?? null };
    })
    .filter((way) => way.wayType !== 'path' || !isBikeRun(way, bikeRuns));
}
