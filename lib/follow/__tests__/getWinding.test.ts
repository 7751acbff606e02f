import { createLocalPath } from '@/dev/testing/simulateWalk';

import { createFollowedRoute } from '../followedRoute';
import { getWinding } from '../getWinding';

const TRIANGLE = createLocalPath([
  [0, 0],
  [0, 500],
  [500, 0],
  [0, 0],
]);

test.each([
  ['a loop', TRIANGLE, false, 'clockwise'],
  ['a reversed loop', TRIANGLE, true, 'anticlockwise'],
  [
    'an out-and-back route',
    [TRIANGLE[0], TRIANGLE[1], TRIANGLE[2], TRIANGLE[1], TRIANGLE[0]],
    false,
    null,
  ],
  ['a route that is not a loop', TRIANGLE.slice(0, 3), false, null],
])('the winding of %s', (_, path, isReversed, expected) => {
  expect(getWinding(createFollowedRoute(path), isReversed)).toBe(expected);
});
