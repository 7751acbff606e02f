import * as fc from 'fast-check';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { createFix } from '@/dev/testing/hikeFixtures';
import { shareLogStore } from '@/lib/stores/shareLogStore';

import { buildPositionMessage } from '../buildPositionMessage';
import { formatEmergencyCoordinates } from '../formatEmergencyCoordinates';
import { MAX_SHARE_LOG_LENGTH } from '../shareLog';

const FIX = createFix({ timestampMs: Date.parse('2027-05-15T14:05+03:00') });
const MAP_URL = 'https://www.openstreetmap.org/?mlat=60.30750&mlon=24.49917&zoom=16';
const SMS_LENGTH = 160;

describe('buildPositionMessage', () => {
  it('gives plain coordinates and an https link with a marker', () => {
    expect(buildPositionMessage(FIX, 'en', FIX.timestampMs)).toBe(
      `My position at 14:05: 60.30750, 24.49917\nAccurate to about 8 m\n${MAP_URL}`,
    );
  });

  it.each(['fi', 'sv'] as const)('keeps decimal points in %s', (language) => {
    const message = buildPositionMessage(FIX, language, FIX.timestampMs);
    expect(message).toContain('60.30750, 24.49917');
    expect(message).toContain(MAP_URL);
  });

  it.each(['en', 'fi', 'sv'] as const)('fits one text message in %s', (language) => {
    const message = buildPositionMessage(FIX, language, FIX.timestampMs);
    expect(message).toMatch(/^[\w\n .,:/?=&åäö]+$/);
    expect(message.length).toBeLessThanOrEqual(SMS_LENGTH);
  });

  it('gives the age of a stale fix', () => {
    expect(buildPositionMessage(FIX, 'en', FIX.timestampMs + 3 * 60_000)).toContain(
      'My last known position, 3 min ago at 14:05',
    );
  });

  it('omits an unknown accuracy', () => {
    expect(buildPositionMessage({ ...FIX, accuracyM: null }, 'en', FIX.timestampMs)).not.toContain(
      'Accurate',
    );
  });
});

describe('formatEmergencyCoordinates', () => {
  it.each([
    [60.3075, 24.49917, "N 60°18.45' E 24°29.95'"],
    [59.99999, 24.05, "N 60°00.00' E 24°03.00'"],
    [-33.5, -70.25, "S 33°30.00' W 70°15.00'"],
  ])('formats %d, %d as %s', (lat, lon, expectedText) => {
    expect(formatEmergencyCoordinates({ lat, lon }).join(' ')).toBe(expectedText);
  });

  it('parses back to within half of the last digit', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 90, noNaN: true }), (lat) => {
        const [, degrees, minutes] = /^N (\d+)°([0-5]\d\.\d\d)'$/.exec(
          formatEmergencyCoordinates({ lat, lon: 0 })[0],
        )!;
        return Math.abs(Number(degrees) * 60 + Number(minutes) - lat * 60) < 0.00501;
      }),
      { seed: 1 },
    );
  });
});

describe('shareLogStore', () => {
  let services: FakeServices;
  const getState = () => shareLogStore.getStore(services).getState();
  const sharePosition = (id: string): Promise<void> =>
    getState().sharePosition(id, FIX, { title: '', message: '' });

  beforeEach(() => {
    services = createFakeServices();
  });

  it.each([
    ['shared', true],
    ['dismissed', false],
    ['unconfirmed', false],
  ] as const)('logs the result %s as completed: %s', async (result, completed) => {
    services.textShare.controls.setState({ result });
    await sharePosition('first');
    expect(getState().entries).toMatchObject([{ lat: FIX.lat, lon: FIX.lon, completed }]);
  });

  it('logs nothing if the share sheet cannot open', async () => {
    services.textShare.controls.setState({ result: 'failure' });
    await expect(sharePosition('first')).rejects.toThrow();
    expect(getState().entries).toEqual([]);
  });

  it('drops the oldest entry of a full log', async () => {
    for (let index = 0; index <= MAX_SHARE_LOG_LENGTH; index++) await sharePosition(String(index));
    expect(getState().entries.at(-1)?.id).toBe('1');
  });

  it('keeps an entry made between clearing and undoing', async () => {
    await sharePosition('first');
    const restoreEntries = getState().clearEntries();
    await sharePosition('second');
    restoreEntries();
    expect(getState().entries.map(({ id }) => id)).toEqual(['second', 'first']);
  });
});
