import type { Feature, FeatureCollection, GeoJsonProperties, LineString, Point } from 'geojson';

import type { Bounds, LatLon } from '@/lib/geo/types';

export type LonLat = [lon: number, lat: number];

export function toLonLat({ lat, lon }: LatLon): LonLat {
  return [lon, lat];
}

export function fromLonLat([lon, lat]: readonly number[]): LatLon {
  return { lat, lon };
}

/** Returns the corners of `bounds` clockwise from the north-west, as an image source takes them. */
export function getCorners([west, south, east, north]: Bounds): [LonLat, LonLat, LonLat, LonLat] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function createPointFeature(
  position: LatLon,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toLonLat(position) },
  };
}

export function createLineFeature(
  path: readonly LatLon[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: path.map(toLonLat) },
  };
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
