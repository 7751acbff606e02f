import type { Feature } from 'geojson';

import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';
import type { LatLon } from '@/lib/geo/types';

import { createLineFeature, createPointFeature } from '../geoJson';
import { getMetresPerPoint } from '../mercator';
import { PARK_CENTER } from '../parkBounds';
import { resolveMapPress } from '../resolveMapPress';
import type { MapPress } from '../types';

const ZOOM = 14;

function moveNorth(pointCount: number): LatLon {
  const distanceM = pointCount * getMetresPerPoint(PARK_CENTER.lat, ZOOM);
  return { ...PARK_CENTER, lat: PARK_CENTER.lat + distanceM / METRES_PER_LAT_DEGREE };
}

function createTrailLine(pointCount: number, trailIds: string): Feature {
  const { lat, lon } = moveNorth(pointCount);
  return createLineFeature(
    [
      { lat, lon: lon - 0.01 },
      { lat, lon: lon + 0.01 },
    ],
    { trailIds },
  );
}

function resolveFeatures(...features: Feature[]): MapPress {
  return resolveMapPress({ position: PARK_CENTER, features }, ZOOM);
}

describe('resolveMapPress', () => {
  test('reports only the position on empty ground', () => {
    expect(resolveFeatures()).toEqual({
      position: PARK_CENTER,
      poiId: null,
      savedPlaceId: null,
      trailIds: [],
    });
  });

  test('reports every trail on the nearest path and none on another', () => {
    const press = resolveFeatures(createTrailLine(18, 'green'), createTrailLine(-6, 'blue,red'));
    expect(press.trailIds).toEqual(['blue', 'red']);
  });

  test('reports a POI under the finger even on a trail', () => {
    const press = resolveFeatures(
      createTrailLine(0, 'blue'),
      createPointFeature(moveNorth(20), { poiId: 'hut' }),
    );
    expect(press.poiId).toBe('hut');
  });

  test('prefers a trail to a POI whose label or rim is only near the finger', () => {
    const press = resolveFeatures(
      createTrailLine(5, 'blue'),
      createPointFeature(moveNorth(34), { poiId: 'hut' }),
    );
    expect(press).toMatchObject({ poiId: null, trailIds: ['blue'] });
  });

  test('reports a POI by its label away from trails', () => {
    expect(resolveFeatures(createPointFeature(moveNorth(34), { poiId: 'hut' })).poiId).toBe('hut');
  });

  test('picks the nearer of a POI and a saved place', () => {
    const press = resolveFeatures(
      createPointFeature(moveNorth(15), { savedPlaceId: 'lunch' }),
      createPointFeature(moveNorth(-10), { poiId: 'hut' }),
    );
    expect(press).toMatchObject({ poiId: 'hut', savedPlaceId: null });
  });
});
