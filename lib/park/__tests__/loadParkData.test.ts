import storedGraph from '@/assets/park/graph.json';
import trails from '@/assets/park/trails.json';
import { createParkLoader } from '../createParkLoader';
import { findPoi } from '../findPoi';
import { findTrail } from '../findTrail';
import { loadParkData } from '../loadParkData';
import type { StoredPark } from '../storedTypes';

test('returns the same object for a language, and English by default', () => {
  expect(loadParkData()).toBe(loadParkData('en'));
});

test.each([
  ['en', 'Around Ruuhijärvi'],
  ['fi', 'Ruuhijärven ympäri'],
  ['sv', 'Runt Ruuhijärvi'],
] as const)('resolves texts in %s', (language, expectedName) => {
  expect(findTrail(loadParkData(language), 'around-ruuhijarvi')?.name).toBe(expectedName);
});

test('shares the graph and trail geometry between languages', () => {
  expect(loadParkData('fi').graph).toBe(loadParkData('sv').graph);
  expect(loadParkData('fi').trails[0].geometry).toBe(loadParkData('sv').trails[0].geometry);
});

test('reads no coordinates until a geometry is accessed', () => {
  const getDeltas = jest.fn(() => storedGraph.coordinateDeltas);
  const graph = Object.defineProperty({ ...storedGraph }, 'coordinateDeltas', { get: getDeltas });

  const park = createParkLoader({ graph, trails, pois: [] } as StoredPark)();
  expect(getDeltas).not.toHaveBeenCalled();

  expect(park.trails[0].geometry).not.toHaveLength(0);
  expect(getDeltas).toHaveBeenCalled();
});

test('finds nothing for an unknown id', () => {
  expect(findTrail(loadParkData(), 'removed')).toBeUndefined();
  expect(findPoi(loadParkData(), 'removed')).toBeUndefined();
});
