import type { Position } from 'geojson';
import type { LatLon } from '@/lib/geo/types';
import { type CuratedZone, NETWORK_CURATION_PATH } from '../curation/networkCuration';
import { type ContainmentTest, createContainmentTest } from '../geometry/createContainmentTest';
import { formatLatLon } from '../geometry/formatLatLon';
import { InputError } from '../sources/InputError';
import type { Sources } from '../sources/readSources';

/** Returns the name of the restriction zone that contains `position`, or undefined. */
export type ZoneLookup = (position: LatLon) => string | undefined;

type ZoneSources = Pick<Sources, 'areas' | 'boundary'>;

function listPolygons(sources: ZoneSources, extent: CuratedZone['extent']): Position[][][] {
  if (extent === 'parcel') return sources.boundary.geometry.coordinates;
  const natural = extent === 'islands' ? 'water' : 'wetland';
  return sources.areas.features
    .filter(({ properties }) => properties.natural === natural)
    .map(({ geometry }) => geometry.coordinates);
}

function createRingsTest(rings: Position[][]): ContainmentTest {
  return createContainmentTest({ type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) });
}

function createZoneTest(sources: ZoneSources, zone: CuratedZone): ContainmentTest {
  const polygon = listPolygons(sources, zone.extent).find(([outerRing]) =>
    createRingsTest([outerRing])(zone.position),
  );
  if (polygon === undefined) {
    throw new InputError(
      NETWORK_CURATION_PATH,
      `zone "${zone.name}" has no ${zone.extent} at position ${formatLatLon(zone.position)}`,
    );
  }
  const [outerRing, ...holes] = polygon;
  return createRingsTest(zone.extent === 'islands' ? holes : [outerRing]);
}

export function createZoneLookup(sources: ZoneSources, zones: readonly CuratedZone[]): ZoneLookup {
  const tests = zones.map((zone) => ({ ...zone, isInside: createZoneTest(sources, zone) }));
  return (position) => tests.find(({ isInside }) => isInside(position))?.name;
}
