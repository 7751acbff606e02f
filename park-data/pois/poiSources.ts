import { centroid, multiLineString, nearestPointOnLine } from '@turf/turf';
import type { Feature } from 'geojson';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { fromLonLat, toLonLat } from '@/lib/map/geoJson';
import type { TransitStop } from '@/lib/park/types';
import type { Sources } from '../sources/readSources';
import type { PoiSource } from './curatedPoiSchema';

export type PoiSources = Pick<
  Sources,
  'areas' | 'points' | 'restSites' | 'natureSites' | 'facilities' | 'transitStops'
>;

/** A feature farther than this from `near` is another feature, not a small edit of the same one. */
const MAX_NEAR_DISTANCE_M = 30;
/** The stop data has no calendar, and these lines may not run all year. */
const SEASONAL_LINES = ['245A'];
const CLOSED_ACCESS_VALUES = ['private', 'no'];

function getPosition(feature: Feature): LatLon {
  return fromLonLat(centroid(feature).geometry.coordinates);
}

function selectNearest(candidates: LatLon[], near: LatLon): LatLon[] {
  return candidates
    .filter((candidate) => getDistanceM(candidate, near) <= MAX_NEAR_DISTANCE_M)
    .sort((first, second) => getDistanceM(first, near) - getDistanceM(second, near))
    .slice(0, 1);
}

/** Returns the position of each public feature that `source` matches. */
export function findSourcePositions(sources: PoiSources, source: PoiSource): LatLon[] {
  switch (source.type) {
    case 'restSite':
      return sources.restSites.features
        .filter(({ properties }) => properties['@id'] === source.osmId)
        .filter(({ properties }) => !CLOSED_ACCESS_VALUES.includes(properties.access ?? ''))
        .map(getPosition);
    case 'natureSite':
      return sources.natureSites.features
        .filter(({ properties }) => properties.name === source.name)
        .map(getPosition);
    case 'facility':
      return sources.facilities.features
        .filter(({ properties }) => properties.label === source.label)
        .map(getPosition);
    case 'transitStop':
      return sources.transitStops.features
        .filter(({ properties }) => properties.stopId === source.stopId)
        .map(getPosition);
    case 'point': {
      const points = sources.points.features.filter(({ properties }) =>
        [properties.amenity, properties.tourism, properties.natural].includes(source.tag),
      );
      return selectNearest(points.map(getPosition), source.near);
    }
    case 'lake': {
      const shorePoints = sources.areas.features
        .filter(({ properties }) => properties.natural === 'water')
        .filter(({ properties }) => properties.name === source.name)
        .map(({ geometry }) => multiLineString(geometry.coordinates))
        .map((shoreline) => nearestPointOnLine(shoreline, toLonLat(source.near)));
      return selectNearest(shorePoints.map(getPosition), source.near);
    }
  }
}

/** Returns true if `source` is a rest site that OSM opens to customers only. */
export function isForCustomers(sources: PoiSources, source: PoiSource): boolean {
  return (
    source.type === 'restSite' &&
    sources.restSites.features.some(
      ({ properties }) => properties['@id'] === source.osmId && properties.access === 'customers',
    )
  );
}

export function getTransitStop(sources: PoiSources, source: PoiSource): TransitStop | null {
  if (source.type !== 'transitStop') return null;
  const { stopId, isGateway } = source;
  const lines = sources.transitStops.features
    .filter(({ properties }) => properties.stopId === stopId)
    .flatMap(({ properties }) => properties.lines);
  const isSeasonal = lines.every((line) => SEASONAL_LINES.includes(line));
  return { stopId, lines, isSeasonal, isGateway };
}
