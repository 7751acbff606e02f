import { i18n } from '../i18n';
import { resolveLanguage } from '../resolveLanguage';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['system', ['fi', 'en'], 'fi'],
  ['system', ['de', 'sv'], 'sv'],
  ['system', ['de', null], 'en'],
  ['sv', ['fi'], 'sv'],
] as const)('preference %s on a phone set to %j gives %s', (preference, codes, expected) => {
  expect(resolveLanguage(preference, codes)).toBe(expected);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const texts = [1, 2].map((count) =>
    i18n.t('gettingThere:lines', { lng: 'fi', count, lines: '245' }),
  );
  expect(texts).toEqual(['Bussi 245', 'Bussit 245']);
});

test.each(['A & <B>', '$t(close)', '{{name}}'])('the value %s stays text in a message', (name) => {
  expect(i18n.t('gettingThere:closestTo', { name })).toBe(`Closest to ${name}`);
});
