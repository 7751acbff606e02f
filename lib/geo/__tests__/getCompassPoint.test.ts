import { getCompassPoint } from '../getCompassPoint';

it.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northeast'],
  [180, 'south'],
  [270, 'west'],
  [359, 'north'],
])('names the bearing %d %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
