import fc from 'fast-check';

import { findSampleAtX, getSamplePoint } from '../profilePlot';
import { sampleProfile } from '../sampleProfile';

const PLOT = { x: 40, y: 10, width: 300, height: 80 };
const profile = sampleProfile([
  { lat: 60.3, lon: 24.5, ele: 40 },
  { lat: 60.31, lon: 24.5, ele: 80 },
]);

test('a touch left of the plot selects the start', () => {
  expect(findSampleAtX(profile, PLOT, 0).distanceM).toBe(0);
});

test('a touch right of the plot selects the end', () => {
  expect(findSampleAtX(profile, PLOT, 400).distanceM).toBe(profile.lengthM);
});

test('a steady climb runs from the lower left corner of the plot to the upper right', () => {
  const ends = [profile.samples[0], profile.samples.at(-1)];
  expect(ends.map((sample) => getSamplePoint(profile, PLOT, sample))).toEqual([
    { x: 40, y: 90 },
    { x: 340, y: 10 },
  ]);
});

test('the selected sample is drawn within half a step of the touch', () => {
  const stepWidth = (profile.sampleStepM / profile.lengthM) * PLOT.width;
  fc.assert(
    fc.property(fc.double({ min: 40, max: 340, noNaN: true }), (x) => {
      const point = getSamplePoint(profile, PLOT, findSampleAtX(profile, PLOT, x));
      expect(Math.abs(point.x - x)).toBeLessThanOrEqual(stepWidth / 2 + 1e-9);
    }),
    { seed: 7 },
  );
});
