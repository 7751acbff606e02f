import { getDistanceM } from '@/lib/geo/getDistanceM';
import { createWay, offsetToLatLon } from '../../__tests__/fixtures';
import { createSegments } from '../createSegments';
import { findNearMisses, type NearMiss } from '../findNearMisses';
import type { Way } from '../types';

function findNearMissesWith(way: Way): NearMiss[] {
  return findNearMisses(createSegments([createWay([-200, 0], [0, 0], [200, 0]), way]));
}

test('reports a way that ends 3 m short of another', () => {
  const nearMisses = findNearMissesWith(createWay([9, 200], [9, 3]));

  expect(nearMisses).toHaveLength(1);
  expect(nearMisses[0].gapM).toBeCloseTo(3, 0);
  expect(getDistanceM(nearMisses[0].deadEnd, offsetToLatLon([9, 3]))).toBeLessThan(0.1);
});

test.each([
  ['ends 10 m short of another', createWay([0, 200], [0, 10])],
  ['meets another', createWay([0, 200], [0, 0])],
  ['is a short spur beside the way that it leaves', createWay([0, 0], [20, 3])],
])('does not report a way that %s', (_name, way) => {
  expect(findNearMissesWith(way)).toEqual([]);
});
