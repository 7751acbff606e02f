import fc from 'fast-check';
import { measurePath } from '@/lib/geo/measurePath';
import { createWay, type Offset } from '../../__tests__/fixtures';
import { listVertices } from '../adjacency';
import { createSegments } from '../createSegments';
import { smoothElevations } from '../smoothElevations';

/** Returns the smoothed ascent of a straight path with one of `samplesM` every `stepM`. */
function getSmoothedAscentM(samplesM: number[], stepM: number): number {
  const offsets = samplesM.map((_sampleM, index): Offset => [0, index * stepM]);
  const segments = createSegments([createWay(...offsets)]);
  const elevationsM = smoothElevations(segments, ({ id }) => samplesM[id]);
  const path = listVertices(segments).map((vertex) => ({
    ...vertex,
    ele: elevationsM.get(vertex)!,
  }));
  return measurePath(path).ascentM;
}

test('a flat kilometre with ±0.5 m of noise every 2 m climbs less than 5 m', () => {
  const samplesArbitrary = fc.array(
    fc.integer({ min: -50, max: 50 }).map((noiseCm) => 60 + noiseCm / 100),
    { minLength: 500, maxLength: 500 },
  );
  fc.assert(
    fc.property(samplesArbitrary, (samplesM) => {
      expect(getSmoothedAscentM(samplesM, 2)).toBeLessThan(5);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each([2, 10, 19])('a pointed 40 m hill sampled every %i m keeps at least 36 m', (stepM) => {
  const summitIndex = Math.round(300 / stepM);
  const samplesM = Array.from({ length: 2 * summitIndex + 1 }, (_, index) => {
    const summitDistanceM = Math.abs(index - summitIndex) * stepM;
    return 50 + 40 * Math.max(0, 1 - summitDistanceM / 150);
  });

  const ascentM = getSmoothedAscentM(samplesM, stepM);

  expect(ascentM).toBeGreaterThanOrEqual(36);
  expect(ascentM).toBeLessThanOrEqual(40);
});
