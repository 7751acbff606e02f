import fc from 'fast-check';
import { createWay, type Offset } from '../../__tests__/fixtures';
import { sumLengthsM } from '../adjacency';
import { createSegments } from '../createSegments';
import { mergeSegments } from '../mergeSegments';
import type { Way } from '../types';

function getEdgeLengthsM(...ways: Way[]): number[] {
  return mergeSegments(createSegments(ways), new Set()).map(({ segments }) =>
    Math.round(sumLengthsM(segments)),
  );
}

test('joins two ways that meet end to end', () => {
  expect(getEdgeLengthsM(createWay([0, 0], [100, 0]), createWay([150, 0], [100, 0]))).toEqual([
    150,
  ]);
});

test('splits a way at a junction', () => {
  const throughWay = createWay([0, 0], [100, 0], [150, 0]);

  expect(getEdgeLengthsM(throughWay, createWay([100, 0], [100, 70]))).toEqual([100, 50, 70]);
});

test('ends an edge where a path becomes a road', () => {
  const road: Way = { ...createWay([100, 0], [150, 0]), wayType: 'road' };

  expect(getEdgeLengthsM(createWay([0, 0], [100, 0]), road)).toEqual([100, 50]);
});

test('keeps a ring without junctions as one closed edge', () => {
  expect(getEdgeLengthsM(createWay([0, 0], [30, 0], [30, 40], [0, 0]))).toEqual([120]);
});

test('puts every segment in exactly one edge', () => {
  const gridLineArbitrary = fc.integer({ min: 0, max: 3 }).map((index) => index * 30);
  const offsetArbitrary: fc.Arbitrary<Offset> = fc.tuple(gridLineArbitrary, gridLineArbitrary);
  const waysArbitrary = fc.array(
    fc.array(offsetArbitrary, { minLength: 2 }).map((offsets) => createWay(...offsets)),
  );
  fc.assert(
    fc.property(waysArbitrary, (ways) => {
      const segments = createSegments(ways);
      const merged = mergeSegments(segments, new Set()).flatMap((edge) => edge.segments);
      expect(merged).toHaveLength(segments.length);
      expect(new Set(merged).size).toBe(segments.length);
    }),
    { seed: 1 },
  );
});
