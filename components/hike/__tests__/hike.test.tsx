import { screen } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { applyChange, pressButton } from '@/dev/testing/appActions';
import { openTimeToHere, renderHike, setLocation, START, walkTo } from '@/dev/testing/hikeActions';
import { findOffTrailPosition, getTestHike, HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { advanceTime } from '@/dev/testing/renderApp';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { destinationStore } from '@/lib/stores/destinationStore';
import { shareLogStore } from '@/lib/stores/shareLogStore';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaFrame: jest.fn(),
}));

const { destination } = getTestHike();

function setScreenSize(width: number, height: number): void {
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width, height });
}

beforeEach(() => setScreenSize(390, 844));

function getStatValue(label: string): number {
  const stat = screen.getByLabelText(new RegExp(`^${label}: `));
  return parseFloat((stat.props['aria-label'] ?? stat.props.accessibilityLabel).split(': ')[1]);
}

describe('time to here', () => {
  it('acceptance 7: the distance and time decrease as the hiker advances', async () => {
    const app = await renderHike();
    await openTimeToHere(app);
    const [distanceKm, minutes] = [getStatValue('Along trails'), getStatValue('Left, moving')];
    await walkTo(app, 800);
    expect(getStatValue('Along trails')).toBeCloseTo(distanceKm - 0.8, 0);
    expect(getStatValue('Left, moving')).toBeLessThan(minutes);
  });

  it('shows the time left as soon as a POI is pressed', async () => {
    const app = await renderHike();
    await app.openSheet({ type: 'poi', poiId: destination.id });
    expect(screen.getByText(/^\d+ min · [\d.]+ km along trails$/)).toBeOnTheScreen();
  });

  it('shows the time and the arrival once, in the header, on a short screen', async () => {
    setScreenSize(320, 568);
    await openTimeToHere(await renderHike());
    expect(screen.getByText(/^\d+ min · [\d.]+ km along trails$/)).toBeOnTheScreen();
    expect(screen.getByText(/^You arrive at 10:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Arrival: /)).toBeNull();
  });

  it('highlights the path after Directions', async () => {
    const app = await renderHike();
    await openTimeToHere(app);
    expect(app.services.map.getFeatures('routes')).toEqual([]);
    await pressButton('Directions');
    expect(app.services.map.getFeatures('routes')).not.toEqual([]);
  });

  it('shows the straight line and no time off trail', async () => {
    await openTimeToHere(await renderHike({ position: findOffTrailPosition(START) }));
    expect(screen.getByText('You are off trail')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Straight line, /)).toBeOnTheScreen();
    expect(screen.queryByText('Left, moving')).toBeNull();
  });

  it('ends with Done on arrival', async () => {
    const app = await renderHike();
    await openTimeToHere(app);
    await walkTo(app, Infinity);
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    await pressButton('Done');
    expect(screen.queryByText(destination.name)).toBeNull();
  });

  it('warns about an arrival after sunset', async () => {
    const app = await renderHike();
    jest.setSystemTime(new Date('2026-12-21T15:00+02:00'));
    await openTimeToHere(app);
    expect(screen.getByText(/^You arrive after sunset \(15:1[23]\)/)).toBeOnTheScreen();
  });

  it('repeats the sunset warning in the banner', async () => {
    const app = await renderHike();
    jest.setSystemTime(new Date('2026-12-21T15:00+02:00'));
    await openTimeToHere(app);
    await pressButton('Hide panel and continue');
    expect(screen.getByText(/You arrive at 15:\d\d, after sunset$/)).toBeOnTheScreen();
  });

  it('advises a light on a December night after midnight', async () => {
    const app = await renderHike();
    jest.setSystemTime(new Date('2026-12-22T00:30+02:00'));
    await openTimeToHere(app);
    expect(screen.getByText(/^The sun rises at 09:2\d\. Keep a light ready/)).toBeOnTheScreen();
  });

  it('does not announce an arrival from a fix that may be 800 m off', async () => {
    await openTimeToHere(await renderHike({ position: destination, accuracyM: 800 }));
    expect(screen.getByText(/^Your position may be 800 m off/)).toBeOnTheScreen();
    expect(screen.queryByText('You have arrived')).toBeNull();
  });

  it('frames the route once a hiker who was far away reaches the park', async () => {
    const app = await renderHike({ position: HELSINKI_CENTRE });
    await openTimeToHere(app);
    await setLocation(app, { position: START });
    expect(screen.UNSAFE_getByType(Sheet).props.cameraTarget.type).toBe('bounds');
  });

  it('keeps the destination over a restart', async () => {
    const app = await renderHike();
    await openTimeToHere(app);
    await app.restart();
    expect(
      screen.getByRole('button', { name: /^Haukkalampi parking\. .* along trails\sYou arrive at/ }),
    ).toBeOnTheScreen();
  });

  it('draws the path under the banner once the sheet is closed', async () => {
    const app = await renderHike();
    await openTimeToHere(app);
    await pressButton('Directions');
    await pressButton('Hide panel and continue');
    expect(app.services.map.getFeatures('routes')).not.toEqual([]);
    await pressButton('End time to here');
    expect(app.services.map.getFeatures('routes')).toEqual([]);
  });

  it('clears the destination when its locked sheet is closed', async () => {
    const app = await renderHike({}, { hasPass: false });
    const store = destinationStore.getStore(app.services);
    await applyChange(() => store.getState().setDestination({ ...destination, poiId: null }));
    await app.openSheet({ type: 'destination' });
    await pressButton('Close');
    expect(store.getState().destination).toBeNull();
  });

  it('opens Pass for a free user', async () => {
    const app = await renderHike({}, { hasPass: false });
    await openTimeToHere(app);
    expect(app.getPathname()).toBe('/pass');
  });

  it('starts from a row of Nearest', async () => {
    await renderHike();
    await pressButton('Nearest');
    await pressButton(/^Parking, /);
    expect(screen.getByLabelText(/^Arrival: /)).toBeOnTheScreen();
  });
});

describe('share position', () => {
  const url = '/share-position';

  it('acceptance 8: the share sheet gets the coordinates, and the log an entry', async () => {
    const { services } = await renderHike();
    await pressButton(/^My position: /);
    await pressButton('Share position');
    expect(services.textShare.controls.getState().messages).toEqual([
      expect.stringContaining(formatCoordinates(START)),
    ]);
    expect(shareLogStore.getStore(services).getState().entries).toMatchObject([
      { lat: START.lat, lon: START.lon, completed: true },
    ]);
  });

  it('clears the history permanently', async () => {
    const app = await renderHike({}, { url });
    await pressButton('Share position');
    await pressButton('Clear history');
    await app.restart({ url });
    expect(screen.getByText('Positions that you share are listed here.')).toBeOnTheScreen();
  });

  it('is disabled with the permission denied', async () => {
    await renderHike({ permission: 'denied' }, { url });
    expect(screen.getByRole('button', { name: 'Share position' })).toBeDisabled();
  });

  it('calls 112 without the pass or internet', async () => {
    const { services } = await renderHike({}, { url, hasPass: false });
    await pressButton('Call 112');
    expect(services.links.controls.getState().openedUrls).toEqual(['tel:112']);
  });

  it('tells the hiker when the coordinates for the dispatcher are stale', async () => {
    await setLocation(await renderHike({}, { url }), { position: null });
    await advanceTime(60_000);
    expect(screen.getByText(/^This is where you were at \d\d:\d\d/)).toBeOnTheScreen();
  });

  it('tells the hiker when the coordinates for the dispatcher are imprecise', async () => {
    await renderHike({ accuracyM: 800 }, { url });
    expect(screen.getByText(/^N 60°/)).toBeOnTheScreen();
    expect(screen.getByText('Say that this may be 800 m off.')).toBeOnTheScreen();
  });

  it('gives the dispatcher no coordinates from an approximate fix', async () => {
    await renderHike({ permission: 'approximate' }, { url });
    expect(screen.getByText('Approximate location only')).toBeOnTheScreen();
    expect(screen.queryByText(/^N 60°/)).toBeNull();
  });
});

describe('the latest start of a trail', () => {
  it.each([
    ['09:30', /^Start by 1\d:\d[05] today$/],
    ['14:30', 'Too late to finish in daylight today'],
  ])('on 21 December at %s reads %s', async (time, expectedText) => {
    const app = await renderHike();
    jest.setSystemTime(new Date(`2026-12-21T${time}+02:00`));
    await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
