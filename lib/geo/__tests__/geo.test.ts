import { distance } from '@turf/turf';
import fc from 'fast-check';

import { getBearingDeg } from '../getBearingDeg';
import { getBounds } from '../getBounds';
import { getDistanceM } from '../getDistanceM';
import { getCoordinateAtDistance, getCumulativeDistancesM } from '../linearReferencing';
import { measurePath } from '../measurePath';

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: 60.23, max: 60.4, noNaN: true }),
  lon: fc.double({ min: 24.37, max: 24.74, noNaN: true }),
  ele: fc.double({ min: 0, max: 120, noNaN: true }),
});
const pathArbitrary = fc.array(coordinateArbitrary, { minLength: 2, maxLength: 20 });
const PROPERTY_OPTIONS = { seed: 1 };

const NORTHBOUND_PATH = [
  { lat: 60.3, lon: 24.5, ele: 50 },
  { lat: 60.301, lon: 24.5, ele: 60 },
  { lat: 60.302, lon: 24.5, ele: 40 },
];

test('getDistanceM agrees with turf', () => {
  fc.assert(
    fc.property(coordinateArbitrary, coordinateArbitrary, (start, end) => {
      const expectedM = distance([start.lon, start.lat], [end.lon, end.lat], { units: 'meters' });
      expect(getDistanceM(start, end)).toBeCloseTo(expectedM, 3);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ascent minus descent equals the elevation difference of the ends', () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      const { ascentM, descentM } = measurePath(path);
      expect(ascentM - descentM).toBeCloseTo(path[path.length - 1].ele - path[0].ele, 6);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reversing a path swaps ascent and descent', () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      expect(measurePath([...path].reverse()).ascentM).toBeCloseTo(measurePath(path).descentM, 6);
    }),
    PROPERTY_OPTIONS,
  );
});

test('getCoordinateAtDistance interpolates inside a segment', () => {
  const distancesM = getCumulativeDistancesM(NORTHBOUND_PATH);
  const coordinate = getCoordinateAtDistance(NORTHBOUND_PATH, distancesM, distancesM[2] * 0.75);
  expect(coordinate).toEqual({
    lat: expect.closeTo(60.3015, 7),
    lon: 24.5,
    ele: expect.closeTo(50),
  });
});

test.each([
  [-10, 0],
  [10_000, 2],
])('getCoordinateAtDistance clamps %d m to vertex %d', (distanceM, expectedIndex) => {
  const distancesM = getCumulativeDistancesM(NORTHBOUND_PATH);
  expect(getCoordinateAtDistance(NORTHBOUND_PATH, distancesM, distanceM)).toBe(
    NORTHBOUND_PATH[expectedIndex],
  );
});

test.each([
  [{ lat: 60.31, lon: 24.5 }, 0],
  [{ lat: 60.3, lon: 24.51 }, 90],
  [{ lat: 60.3, lon: 24.49 }, 270],
])('getBearingDeg to %j is %d', (end, expectedDeg) => {
  expect(getBearingDeg({ lat: 60.3, lon: 24.5 }, end)).toBeCloseTo(expectedDeg, 1);
});

test('getBounds returns west, south, east and north', () => {
  expect(getBounds(NORTHBOUND_PATH)).toEqual([24.5, 60.3, 24.5, 60.302]);
});
