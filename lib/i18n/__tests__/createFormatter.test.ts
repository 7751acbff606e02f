import { createFormatter } from '../createFormatter';

const english = createFormatter('en');
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

test.each([
  ['en', '3.8 km'],
  ['fi', '3,8 km'],
  ['sv', '3,8 km'],
] as const)('a length in %s reads %s', (language, expected) => {
  expect(normalizeSpaces(createFormatter(language).formatKilometres(3812))).toBe(expected);
});

test.each([
  [0, '0 m'],
  [344, '340 m'],
  [994, '990 m'],
  [996, '1.0 km'],
  [12_340, '12.3 km'],
])('a distance of %d m reads %s', (distanceM, expected) => {
  expect(normalizeSpaces(english.formatDistance(distanceM))).toBe(expected);
});

test.each([
  [2.4, 'Under 5 min'],
  [2.5, '5 min'],
  [58, '1 h'],
  [63, '1 h 5 min'],
])('a moving time of %d minutes reads %s', (minutes, expected) => {
  expect(normalizeSpaces(english.formatMovingTime(minutes))).toBe(expected);
});

test.each([
  ['en', '15:12'],
  ['fi', '15.12'],
] as const)("a time in %s reads %s, in the park's time zone", (language, expected) => {
  expect(createFormatter(language).formatTime(Date.UTC(2026, 11, 21, 13, 12))).toBe(expected);
});

test('a value that rounds to zero has no minus sign', () => {
  expect(normalizeSpaces(english.formatMetres(-0.2))).toBe('0 m');
});
