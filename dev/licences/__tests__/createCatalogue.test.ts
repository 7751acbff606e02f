import { createCatalogue } from '../createCatalogue';

test('stores a text that two packages share once', () => {
  const catalogue = createCatalogue([
    { name: 'a', texts: ['Shared'] },
    { name: 'b', texts: ['Shared\n'] },
  ]);
  expect(catalogue.texts).toEqual(['Shared']);
  expect(catalogue.packages.map(({ textIndexes }) => textIndexes)).toEqual([[0], [0]]);
});

test('lists two versions of a package once, with the texts of both', () => {
  const { packages } = createCatalogue([
    { name: 'a', licenceId: 'MIT', texts: ['Old'] },
    { name: 'a', licenceId: 'MIT', texts: ['New'] },
  ]);
  expect(packages).toEqual([{ name: 'a', licenceId: 'MIT', textIndexes: [0, 1] }]);
});

test('sorts by name, ignoring case and the @ of a scope', () => {
  const { packages } = createCatalogue(['C', '@b/x', 'a'].map((name) => ({ name, texts: ['T'] })));
  expect(packages.map(({ name }) => name)).toEqual(['a', '@b/x', 'C']);
});

test('rejects a package without a licence text', () => {
  expect(() => createCatalogue([{ name: 'a', texts: [] }])).toThrow('"a" has no licence file');
});
