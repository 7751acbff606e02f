import { getDrivingUrl } from '../getDrivingUrl';
import { getJourneyUrl } from '../getJourneyUrl';

const STOP = { name: 'Högbacka', lat: 60.3, lon: 24.5 };
const STOP_SEGMENT = 'H%C3%B6gbacka%3A%3A60.3%2C24.5';

test.each([
  ['destination', 'fi', `https://reittiopas.hsl.fi/etusivu/-/${STOP_SEGMENT}`],
  ['destination', 'en', `https://reittiopas.hsl.fi/en/etusivu/-/${STOP_SEGMENT}`],
  ['origin', 'sv', `https://reittiopas.hsl.fi/sv/etusivu/${STOP_SEGMENT}/-`],
] as const)('the journey link with the stop as %s in %s', (role, language, expected) => {
  expect(getJourneyUrl(STOP, role, language)).toBe(expected);
});

test("a name cannot contain the planner's separators", () => {
  const url = getJourneyUrl({ ...STOP, name: 'A::B**100%/C' }, 'destination', 'fi');
  expect(decodeURIComponent(url.split('/').at(-1))).toBe('AB100/C::60.3,24.5');
});

test('the iOS driving link asks for directions by car', () => {
  expect(getDrivingUrl(STOP, 'ios')).toBe('https://maps.apple.com/?daddr=60.3,24.5&dirflg=d');
});

test('the Android driving link escapes its label', () => {
  expect(getDrivingUrl({ ...STOP, name: 'P (north) & co' }, 'android')).toBe(
    'geo:60.3,24.5?q=60.3,24.5(P%20%28north%29%20%26%20co)',
  );
});
