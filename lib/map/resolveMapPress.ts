import type { Feature, Geometry, Position } from 'geojson';

import { projectOntoPath } from '@/lib/geo/projectOntoPath';
import type { MapViewPress } from '@/lib/services/MapView';

import { fromLonLat } from './geoJson';
import { getMetresPerPoint } from './mercator';
import type { MapPress } from './types';

/** Half of the 44-point touch target. */
export const PRESS_RADIUS = 22;

function getParts(geometry: Geometry): Position[][] {
  if (geometry.type === 'Point') return [[geometry.coordinates]];
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

/**
 * Picks what a press means. A disc under the finger wins; then the nearest trail line, with every
 * trail on that path; then a disc or label that is only near the finger.
 */
export function resolveMapPress({ position, features }: MapViewPress, zoom: number): MapPress {
  const measureDistanceM = ({ geometry }: Feature): number =>
    Math.min(
      ...getParts(geometry).map(
        (part) => projectOntoPath(position, part.map(fromLonLat)).distanceM,
      ),
    );
  const hits = features
    .map((feature) => ({
      properties: feature.properties ?? {},
      distanceM: measureDistanceM(feature),
    }))
    .sort((first, second) => first.distanceM - second.distanceM);

  const lineHit = hits.find(({ properties }) => properties.trailIds);
  const maxDistanceM = lineHit ? PRESS_RADIUS * getMetresPerPoint(position.lat, zoom) : Infinity;
  const pointHit = hits.find(
    ({ properties, distanceM }) =>
      (properties.poiId || properties.savedPlaceId) && distanceM <= maxDistanceM,
  );
  return {
    position,
    poiId: pointHit?.properties.poiId ?? null,
    savedPlaceId: pointHit?.properties.savedPlaceId ?? null,
    trailIds: lineHit?.properties.trailIds.split(',') ?? [],
  };
}
