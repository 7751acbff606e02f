import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { Text } from 'react-native';

import { ExploreScreen } from '@/components/explore/ExploreScreen';
import { GettingThereScreen } from '@/components/gettingThere/GettingThereScreen';
import { SavedScreen } from '@/components/saved/SavedScreen';
import { applyChange, pressButton, setForeground } from '@/dev/testing/appActions';
import {
  getWatchMode,
  openTimeToHere,
  renderHike,
  setBatteryLevel,
  setLocation,
  START,
  walkTo,
} from '@/dev/testing/hikeActions';
import { HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { advanceTime, renderApp, type App } from '@/dev/testing/renderApp';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { LOCATION_COLORS } from '@/lib/map/mapPalettes';

const BATTERY_WARNING =
  /^Battery \d+% — dim screen, close other apps, download offline maps, reduce location updates$/;

describe('battery', () => {
  it('acceptance 9: at 15% the banner shows and leads to the tips', async () => {
    const app = await renderApp();
    await setBatteryLevel(app, 15);
    await pressButton(BATTERY_WARNING);
    expect(app.getPathname()).toBe('/settings/battery-tips');
  });

  it('shows neither chip nor banner for an unknown level', async () => {
    const app = await renderApp();
    expect(screen.getByRole('button', { name: 'Battery 82%' })).toBeOnTheScreen();
    await setBatteryLevel(app, null);
    expect(screen.queryByLabelText(/^Battery/)).toBeNull();
  });

  it('slows the GPS at 10%', async () => {
    const app = await renderHike();
    await setBatteryLevel(app, 10);
    expect(getWatchMode(app)).toBe('power_saving');
  });
});

describe('locate-me', () => {
  function getLastCameraMove({ services }: App) {
    return services.map.controls.getState().cameraMoves.at(-1);
  }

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
    await pressButton('Show my position');
    await walkTo(app, 100);
    const { lat, lon } = app.services.location.controls.getState().position!;
    await applyChange(() => app.services.map.startGesture());
    await walkTo(app, 200);
    expect(getLastCameraMove(app)).toMatchObject({ center: { lat, lon } });
  });

  describe('before the first fix', () => {
    let app: App;

    async function receiveFix(): Promise<void> {
      await setLocation(app, { position: START });
      await advanceTime(10_000);
    }

    beforeEach(async () => {
      app = await renderHike({ position: null });
      await pressButton('Show my position');
    });

    it('centres the camera when the fix arrives', async () => {
      await receiveFix();
      expect(getLastCameraMove(app)).toMatchObject({ center: { lat: START.lat, lon: START.lon } });
    });

    it('is cancelled by a pan', async () => {
      const expectedMove = getLastCameraMove(app);
      await applyChange(() => app.services.map.startGesture());
      await receiveFix();
      expect(getLastCameraMove(app)).toBe(expectedMove);
    });
  });

  it.each([
    [{ isServiceEnabled: false }, 'Location is turned off'],
    [{ position: null }, 'Finding your position'],
    [{ position: HELSINKI_CENTRE }, /^You are about [\d.]+ km from Nuuksio$/],
  ])('explains a device with %j', async (location, expectedText) => {
    await renderHike(location);
    await pressButton('Show my position');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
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
    expect(app.services.map.getFeatures('location')[0].properties).toMatchObject({
      color: LOCATION_COLORS.stale,
    });
  });

  it('keeps the last coordinates while locate-me reports a stale fix', async () => {
    await setLocation(await renderHike(), { position: null });
    await advanceTime(60_000);
    await pressButton('Show my position');
    expect(screen.getByText(formatCoordinates(START))).toBeOnTheScreen();
  });

  it('omits an unknown altitude', async () => {
    await renderHike({ position: { lat: START.lat, lon: START.lon } });
    expect(screen.getByText('±8 m')).toBeOnTheScreen();
  });
});

describe('the GPS', () => {
  it.each([
    [true, 'normal'],
    [false, null],
  ])('on the map, with hasPass %s, has the mode %s', async (hasPass, expectedMode) => {
    expect(getWatchMode(await renderHike({}, { hasPass }))).toBe(expectedMode);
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
