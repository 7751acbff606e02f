import { LANGUAGES } from '../languages';
import { en } from '../locales/en';
import { fi } from '../locales/fi';
import { sv } from '../locales/sv';

const CATALOGUES = { en, fi, sv };

function flattenCatalogue(catalogue: object, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalogue: object) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

test.each(['fi', 'sv'] as const)(
  '%s has every English key, with the same placeholders',
  (language) => {
    expect(getPlaceholdersByKey(CATALOGUES[language])).toEqual(getPlaceholdersByKey(en));
  },
);

test.each(LANGUAGES)('%s has no empty text', (language) => {
  expect(flattenCatalogue(CATALOGUES[language]).filter(([, text]) => text.trim() === '')).toEqual(
    [],
  );
});
