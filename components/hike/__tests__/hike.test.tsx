import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { Text } from 'react-native';

import { ExploreScreen } from '@/components/explore/ExploreScreen';
import { GettingThereScreen } from '@/components/gettingThere/GettingThereScreen';
import { SavedScreen } from '@/components/saved/SavedScreen';
import { createFakeServices } from '@/dev/createFakeServices';
import type { FakeLocationControls } from '@/dev/location.fake';
import { findOffTrailPosition, getTestHike, HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { mapStore } from '@/lib/stores/mapStore';
import { shareLogStore } from '@/lib/stores/shareLogStore';

type App = Awaited<ReturnType<typeof renderApp>>;

const { destination, path } = getTestHike();
const START = path[0];
const BATTERY_WARNING =
  /^Battery \d+% — dim screen, close other apps, download offline maps, reduce location updates$/;

/** Launches the app with the pass, the permission and the hiker at the start of `path`. */
function renderHike(
  location: Partial<FakeLocationControls> = {},
  options: { hasPass?: boolean; url?: string } = {},
): Promise<App> {
  const services = createFakeServices();
  services.location.controls.setState({ permission: 'precise', position: START, ...location });
  return renderApp({ services, hasPass: true, isOnline: false, ...options });
}

async function applyChange(change: () => void): Promise<void> {
  act(change);
  await advanceTime();
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

function walkTo({ services }: App, distanceM: number): Promise<void> {
  return applyChange(() => services.location.moveAlongPath(path, distanceM));
}

function setLocation({ services }: App, state: Partial<FakeLocationControls>): Promise<void> {
  return applyChange(() => services.location.controls.setState(state));
}

function setForeground({ services }: App, isForeground: boolean): Promise<void> {
  return applyChange(() => services.appState.controls.setState({ isForeground }));
}

function setBatteryLevel({ services }: App, levelPct: number | null): Promise<void> {
  return applyChange(() => services.battery.controls.setState({ levelPct }));
}

async function openTimeToHere({ services }: App): Promise<void> {
  await applyChange(() => services.map.press(destination, { poiId: destination.id }));
  await pressButton('Time to here');
}

function readFigure(label: string): number {
  const figure = screen.getByLabelText(new RegExp(`^${label}: `));
  return parseFloat((figure.props['aria-label'] ?? figure.props.accessibilityLabel).split(': ')[1]);
}

function getWatchMode({ services }: App): FakeLocationControls['watchMode'] {
  return services.location.controls.getState().watchMode;
}

describe('time to here', () => {
  it('acceptance 7: the distance and time decrease as the hiker advances', async () => {
    const app = await renderHike();
    await openTimeToHere(app);
    const [distanceKm, minutes] = [readFigure('Along trails'), readFigure('Left, moving')];
    await walkTo(app, 800);
    expect(readFigure('Along trails')).toBeCloseTo(distanceKm - 0.8, 0);
    expect(readFigure('Left, moving')).toBeLessThan(minutes);
  });

  it('shows the time left as soon as a place is tapped', async () => {
    const app = await renderHike();
    await app.openSheet({ type: 'poi', poiId: destination.id });
    expect(screen.getByText(/^\d+ min · [\d.]+ km along trails$/)).toBeOnTheScreen();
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
    expect(screen.getByText(/^You arrive after sunset at 15:1[23]/)).toBeOnTheScreen();
  });

  it('keeps the destination over a restart', async () => {
    const app = await renderHike();
    await openTimeToHere(app);
    await app.restart();
    expect(
      screen.getByRole('button', { name: /^Haukkalampi parking\. .* along trails$/ }),
    ).toBeOnTheScreen();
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

  it('clears the history for good', async () => {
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

  it('gives the dispatcher no coordinates from an approximate fix', async () => {
    await renderHike({ permission: 'approximate' }, { url });
    expect(screen.getByText('Approximate location only')).toBeOnTheScreen();
    expect(screen.queryByText(/^N 60°/)).toBeNull();
  });
});

describe('battery', () => {
  it('acceptance 9: at 15% the banner shows and leads to the tips', async () => {
    const app = await renderApp();
    await setBatteryLevel(app, 15);
    await pressButton(BATTERY_WARNING);
    expect(app.getPathname()).toBe('/settings/battery-tips');
  });

  it('shows neither chip nor banner for an unknown level', async () => {
    await setBatteryLevel(await renderApp(), null);
    expect(screen.queryByLabelText(/^Battery/)).toBeNull();
  });

  it('slows the GPS at 10%', async () => {
    const app = await renderHike();
    await setBatteryLevel(app, 10);
    expect(getWatchMode(app)).toBe('power_saving');
  });
});

describe('locate-me', () => {
  it.each([true, false])(
    'acceptance 11: denied, hasPass %s: it prompts, and trails still work',
    async (hasPass) => {
      const app = await renderHike({ permission: 'denied' }, { hasPass });
      await pressButton('Show my position');
      await pressButton('Open settings');
      expect(app.services.links.controls.getState().systemSettingsOpenCount).toBe(1);
      await applyChange(() => app.services.map.press(START, { trailIds: ['korpinkierros'] }));
      expect(screen.getByRole('heading', { name: 'Korpinkierros' })).toBeOnTheScreen();
    },
  );

  it('rechecks the permission on return from system settings', async () => {
    const app = await renderHike({ permission: 'denied' });
    await pressButton('Show my position');
    await setForeground(app, false);
    await setLocation(app, { permission: 'precise' });
    await setForeground(app, true);
    expect(screen.queryByText('Location permission is off')).toBeNull();
    expect(screen.getByText(formatCoordinates(START))).toBeOnTheScreen();
  });

  it('asks for the permission on the first press, not at launch', async () => {
    const { controls } = (await renderHike({ permission: 'requestable' })).services.location;
    expect(controls.getState().permissionRequestCount).toBe(0);
    await pressButton('Show my position');
    expect(controls.getState().permissionRequestCount).toBe(1);
  });

  it('opens Pass for a free user', async () => {
    const app = await renderHike({ permission: 'requestable' }, { hasPass: false });
    await pressButton('Show my position');
    expect(app.getPathname()).toBe('/pass');
  });

  it('follows the hiker until they pan', async () => {
    const app = await renderHike();
    const getCameraTarget = () => mapStore.getStore(app.services).getState().cameraTarget;
    await pressButton('Show my position');
    await walkTo(app, 100);
    const { lat, lon } = app.services.location.controls.getState().position!;
    await applyChange(() => app.services.map.startGesture());
    await walkTo(app, 200);
    expect(getCameraTarget()).toMatchObject({ center: { lat, lon } });
  });

  it.each([
    [{ isServiceEnabled: false }, 'Location is turned off'],
    [{ position: null }, 'Finding your position'],
    [{ position: HELSINKI_CENTRE }, /^You are about [\d.]+ km from Nuuksio$/],
  ])('explains a device with %j', async (location, expectedText) => {
    await renderHike(location);
    await pressButton('Show my position');
    expect(screen.getAllByText(expectedText)).not.toEqual([]);
  });
});

describe('the readout', () => {
  it('reports a position request that never settles', async () => {
    await renderHike({ position: null });
    await advanceTime(30_000);
    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  });

  it('marks the fix and the dot as stale after a minute', async () => {
    const app = await renderHike();
    await setLocation(app, { position: null });
    await advanceTime(60_000);
    expect(screen.getByText('Position is 1 min old')).toBeOnTheScreen();
    expect(app.services.map.getFeatures('location')[0].properties).toMatchObject({ isStale: true });
  });

  it('omits an unknown altitude', async () => {
    await renderHike({ position: { lat: START.lat, lon: START.lon } });
    expect(screen.getByText('±8 m')).toBeOnTheScreen();
  });
});

describe('the GPS', () => {
  it('is on while the map is visible', async () => {
    expect(getWatchMode(await renderHike())).toBe('normal');
  });

  it('is off without the pass', async () => {
    expect(getWatchMode(await renderHike({}, { hasPass: false }))).toBeNull();
  });

  it('is off in the background', async () => {
    const app = await renderHike();
    await setForeground(app, false);
    expect(getWatchMode(app)).toBeNull();
  });

  it.each(['/explore', '/settings'])('is off on %s, even with a destination', async (href) => {
    const app = await renderHike();
    await openTimeToHere(app);
    await applyChange(() => router.navigate(href));
    expect(getWatchMode(app)).toBeNull();
  });
});

describe('a location update', () => {
  /** An element gets a new props object each time that the component around it renders. */
  function getTextProps(screenType: ComponentType): object[] {
    return screen
      .UNSAFE_getByType(screenType)
      .findAllByType(Text)
      .map(({ props }) => props);
  }

  it('re-renders no list', async () => {
    const app = await renderHike();
    for (const href of ['/explore', '/getting-there', '/saved', '/'])
      await applyChange(() => router.navigate(href));
    const getListProps = () =>
      [ExploreScreen, GettingThereScreen, SavedScreen].flatMap(getTextProps);
    const previousProps = new Set(getListProps());
    await walkTo(app, 100);
    expect(screen.queryByText(formatCoordinates(START))).toBeNull();
    expect(getListProps().filter((props) => !previousProps.has(props))).toHaveLength(0);
  });

  it('changes no map source but the location', async () => {
    const app = await renderHike();
    const getSources = () => app.services.map.controls.getState().props!.sources;
    const previousSources = new Set(getSources());
    await walkTo(app, 100);
    expect(
      getSources()
        .filter((source) => !previousSources.has(source))
        .map(({ id }) => id),
    ).toEqual(['location']);
  });
});
