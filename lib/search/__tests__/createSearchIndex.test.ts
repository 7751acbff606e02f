import fc from 'fast-check';

import { i18n } from '@/lib/i18n/i18n';
import { LANGUAGES } from '@/lib/i18n/languages';
import { loadParkData } from '@/lib/park/loadParkData';

import { createSearchIndex } from '../createSearchIndex';

const park = loadParkData();
const { searchRecords } = createSearchIndex(park, loadParkData('fi').pois);

function searchIds(query: string): string[] {
  return searchRecords(query).map(({ id }) => id);
}

test.each([
  ['paivattaren', 'Päivättärenpolku'],
  ['VAARAJARVI', 'Vääräjärvi'],
  ['Päivättären'.normalize('NFD'), 'Päivättärenpolku'],
  ['Vääräjärvi'.normalize('NFD'), 'Vääräjärvi'],
])('ignores the case and diacritics of "%s"', (query, expectedName) => {
  expect(searchRecords(query)[0].name).toContain(expectedName);
});

test.each([
  ['haukalampi', 'Haukkalampi'],
  ['korpinkeirros', 'Korpinkierros'],
  ['katila', 'Kattila'],
])('tolerates the typo in "%s"', (query, expectedName) => {
  expect(searchRecords(query)[0].name).toContain(expectedName);
});

test.each([
  ['a missing', 'haukal', 'haukkalampi-parking'],
  ['a missing', 'kati', 'kattila-parking'],
  ['an extra', 'mustall', 'mustalampi-campfire'],
  ['a wrong', 'sorls', 'sorlampi-parking'],
  ['a swapped', 'korpinkei', 'korpinkierros'],
])('tolerates %s letter in the unfinished word "%s"', (_description, query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test.each([
  ['isoholma', 'Iso-Holma'],
  ['takalanpolku', 'Takalan polku'],
  ['haukan kierros', 'Haukankierros'],
])('ignores the word breaks of "%s"', (query, expectedName) => {
  expect(searchRecords(query)[0].name).toContain(expectedName);
});

test('ranks names that start with the query before all other matches', () => {
  const isPrefixMatch = searchRecords('kattila').map(({ name }) => name.startsWith('Kattila'));
  expect(isPrefixMatch.lastIndexOf(true)).toBe(isPrefixMatch.indexOf(false) - 1);
});

test('ranks an exact word before a similar one', () => {
  const ids = searchIds('valkialampi');
  expect(ids.indexOf('valkialampi-tent-site')).toBeLessThan(ids.indexOf('valkealampi-tent-site'));
});

test('requires every word, in any order', () => {
  expect(searchIds('parking siikaniemi')[0]).toBe('siikaniemi-parking');
  expect(searchIds('parking siikaniemi')).not.toContain('siikaniemi-bus-stop');
});

test.each([
  ['campfire', ['campfire', 'tulipaikka', 'eldplats']],
  ['view', ['view', 'näköala', 'utsikt']],
  ['lake', ['lake', 'järvi', 'sjö']],
  ['hut', ['hut', 'tupa', 'stuga']],
  ['parking', ['parking', 'pysäköinti', 'parkering']],
  ['nature_centre', ['nature centre', 'luontokeskus', 'naturcentrum']],
  ['transit', ['bus stop', 'pysäkki', 'hållplats']],
])('finds every %s POI by its category word in each language', (category, queries) => {
  const expectedIds = park.pois.filter((poi) => poi.category === category).map(({ id }) => id);
  for (const query of queries)
    expect(searchIds(query)).toEqual(expect.arrayContaining(expectedIds));
});

test.each(LANGUAGES)('finds every POI by the %s label of each of its facilities', (language) => {
  const missedCases = park.pois.flatMap(({ id, facilities }) =>
    facilities
      .map((facility) => i18n.t(`pois:facility.${facility}`, { lng: language }))
      .filter((label) => !searchIds(label).includes(id)),
  );
  expect(missedCases).toEqual([]);
});

test('finds the stops of a bus line', () => {
  expect(searchIds('bus 244')).toEqual(['siikaniemi-bus-stop']);
});

test('finds the trails with wheelchair access', () => {
  const expectedIds = park.trails.filter((trail) => trail.wheelchairAccess).map(({ id }) => id);
  expect(expectedIds).not.toEqual([]);
  expect(searchIds('wheelchair')).toEqual(expect.arrayContaining(expectedIds));
});

test('finds a trail by its marking colour', () => {
  expect(searchRecords('yellow')[0].name).toBe('Korpinkierros');
});

test('finds a POI in English by the Finnish name on its sign', () => {
  expect(searchIds('Haukkalammen luontotupa')[0]).toBe('haukkalampi-nature-hut');
});

test('finds an inflected Finnish name by its base form', () => {
  const records = createSearchIndex(loadParkData('fi')).searchRecords('haukkalampi');
  expect(records.map(({ name }) => name)).toContain('Haukkalammen pysäköintialue');
});

test.each(['', '   ', '–', '(*', 'zzzzzz', 'shop', 'constructor', '__proto__'])(
  'finds nothing for "%s"',
  (query) => {
    expect(searchRecords(query)).toEqual([]);
  },
);

test.each(LANGUAGES)('the full %s name of any record ranks that name first', (language) => {
  const localizedPark = loadParkData(language);
  const index = createSearchIndex(localizedPark);
  const names = [...localizedPark.trails, ...localizedPark.pois].map(({ name }) => name);
  expect(names.map((name) => index.searchRecords(name)[0].name)).toEqual(names);
});

test('finds a POI when any one letter of a long word in its name is missing', () => {
  const cases = park.pois
    .map(({ id, name }) => ({ id, word: name.split(/[ -]/)[0] }))
    .filter(({ word }) => word.length > 5);
  fc.assert(
    fc.property(fc.constantFrom(...cases), fc.nat(), ({ id, word }, offset) => {
      const index = offset % word.length;
      expect(searchIds(word.slice(0, index) + word.slice(index + 1))).toContain(id);
    }),
    { seed: 1 },
  );
});

test('returns each record at most once for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      const records = searchRecords(query);
      expect(new Set(records).size).toBe(records.length);
    }),
    { seed: 1 },
  );
});
