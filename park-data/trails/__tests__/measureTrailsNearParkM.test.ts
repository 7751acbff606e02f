import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { area, multiPolygon, polygon } from '@turf/turf';
import type { FeatureCollection, MultiLineString } from 'geojson';
import { loadParkData } from '@/lib/park/loadParkData';
import type { GraphEdge } from '@/lib/park/types';
import { createRectangleRing, offsetToLatLon } from '../../__tests__/fixtures';
import { measureTrailsNearParkM } from '../measureTrailsNearParkM';

test('counts a trail up to 300 m outside the boundary', () => {
  const boundary = multiPolygon([[createRectangleRing([-1000, -1000], [0, 1000])]]);
  const coordinates = [-100, 250, 600].map((eastM) => ({ ...offsetToLatLon([eastM, 0]), ele: 0 }));
  const edges = [{ trailId: 'trail', coords: [0, 2] } as GraphEdge];

  expect(measureTrailsNearParkM({ coordinates, edges }, boundary)).toBeCloseTo(350, 0);
});

test('the bundled trails cover at least 160 km within 300 m of the park', () => {
  const layerPath = join(__dirname, '../../../assets/park/map/boundary.geojson');
  const layer: FeatureCollection<MultiLineString> = JSON.parse(readFileSync(layerPath, 'utf8'));
  // The layer mixes the parcels' rings with sliver holes, which enclose under a hectare.
  const rings = layer.features[0].geometry.coordinates.filter(
    (ring) => ring.length > 3 && area(polygon([ring])) > 10_000,
  );
  const boundary = multiPolygon(rings.map((ring) => [ring]));

  expect(measureTrailsNearParkM(loadParkData().graph, boundary)).toBeGreaterThanOrEqual(160_000);
});
