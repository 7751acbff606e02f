import { loadParkData } from '@/lib/park/loadParkData';
import type { Poi } from '@/lib/park/types';

import { findPoisAlongPath } from '../findPoisAlongPath';
import { getCoordinate } from './createTestPark';

const OUT_AND_BACK = [0, 500, 1000, 500, 0].map((eastM) => getCoordinate(eastM, 0));

function createPoi(id: string, eastM: number, northM: number): Poi {
  return { id, accessPoint: getCoordinate(eastM, northM) } as Poi;
}

it('lists POIs in walking order, each at its first pass', () => {
  const pois = [createPoi('far', 800, 0), createPoi('near', 200, 30)];
  expect(findPoisAlongPath({ pois }, OUT_AND_BACK)).toEqual([
    { poi: pois[1], distanceFromStartM: expect.closeTo(200) },
    { poi: pois[0], distanceFromStartM: expect.closeTo(800) },
  ]);
});

it('omits a POI whose access point is 130 m from the path', () => {
  expect(findPoisAlongPath({ pois: [createPoi('aside', 200, 130)] }, OUT_AND_BACK)).toEqual([]);
});

it('lists every campfire site that the details of a trail list', () => {
  const park = loadParkData();
  const campfires = park.pois.filter(({ category }) => category === 'campfire');
  for (const { id, geometry } of park.trails) {
    const expected = campfires.filter(({ trailIds }) => trailIds.includes(id));
    const actual = findPoisAlongPath(park, geometry).map(({ poi }) => poi);
    expect(actual).toEqual(expect.arrayContaining(expected));
  }
});
