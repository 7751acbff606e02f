import { bbox, booleanPointInPolygon } from '@turf/turf';
import type { MultiPolygon, Polygon } from 'geojson';
import type { LatLon } from '@/lib/geo/types';
import { toLonLat } from '@/lib/map/geoJson';

export type ContainmentTest = (position: LatLon) => boolean;

export function createContainmentTest(geometry: Polygon | MultiPolygon): ContainmentTest {
  // With a bbox, turf rejects distant positions without visiting the rings.
  const area = { ...geometry, bbox: bbox(geometry) };
  return (position) => booleanPointInPolygon(toLonLat(position), area);
}
