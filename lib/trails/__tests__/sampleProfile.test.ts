import fc from 'fast-check';

import { sampleProfile } from '../sampleProfile';

const pathArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: 60.25, max: 60.35, noNaN: true }),
    lon: fc.double({ min: 24.4, max: 24.6, noNaN: true }),
    ele: fc.double({ min: 20, max: 115, noNaN: true }),
  }),
  { minLength: 2, maxLength: 12 },
);

function assertForPaths(check: (profile, path) => void) {
  fc.assert(
    fc.property(pathArbitrary, (path) => check(sampleProfile(path), path)),
    { seed: 1 },
  );
}

test('the samples run from the start to the full length', () => {
  assertForPaths(({ samples, lengthM }) => {
    expect([samples[0].distanceM, samples.at(-1).distanceM]).toEqual([0, lengthM]);
  });
});

test('the elevation domain holds every vertex', () => {
  assertForPaths(({ elevationDomain: [lowM, highM] }, path) => {
    expect(path.filter(({ ele }) => ele < lowM || ele > highM)).toEqual([]);
  });
});

test('the sample count stays small for any length', () => {
  assertForPaths(({ samples }) => expect(samples.length).toBeLessThanOrEqual(126));
});

test('level ground gets a 40 m range, so that it draws level', () => {
  const path = [
    { lat: 60.3, lon: 24.5, ele: 61 },
    { lat: 60.31, lon: 24.5, ele: 62 },
  ];
  expect(sampleProfile(path).elevationDomain).toEqual([60, 100]);
});
