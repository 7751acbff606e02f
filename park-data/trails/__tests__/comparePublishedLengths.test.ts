import { createCuratedTrail, offsetToLatLon } from '../../__tests__/fixtures';
import { comparePublishedLengths, type LengthComparison } from '../comparePublishedLengths';

/** Compares a trail of 2 km with one fact for each of `publishedLengthsKm`. */
function compareWith(publishedLengthsKm: number[], lengthNote?: string): LengthComparison {
  const curation = createCuratedTrail([], { factsSubject: 'Polku', lengthNote });
  const geometry = [0, 2000].map((northM) => ({ ...offsetToLatLon([0, northM]), ele: 0 }));
  const facts = publishedLengthsKm.map((lengthKm) => ({
    subject: 'Polku',
    category: 'route',
    source: 'test',
    values: { length_km: lengthKm },
  }));
  return comparePublishedLengths([{ curation, geometry }], facts)[0];
}

test('compares with the closest published length', () => {
  expect(compareWith([1, 2.1]).differencePct).toBeCloseTo(-4.76);
});

test('rejects a difference over 10% without a lengthNote', () => {
  expect(() => compareWith([2.5])).toThrow('2.00 km differs by -20% from the published 2.5 km');
});

test('accepts a difference over 10% with a lengthNote', () => {
  expect(compareWith([2.5], 'Includes the approach.').note).toBe('Includes the approach.');
});

test('rejects a factsSubject that has no published length', () => {
  expect(() => compareWith([])).toThrow('facts.json has no length');
});
