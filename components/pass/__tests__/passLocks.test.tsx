import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { pressButton, setForeground } from '@/dev/testing/appActions';
import { getWatchMode, openTimeToHere, START } from '@/dev/testing/hikeActions';
import { type App, renderApp } from '@/dev/testing/renderApp';
import { TRIAL_DURATION_MS } from '@/lib/entitlement/trialTime';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import type { SheetRoute } from '@/lib/stores/sheetStore';

const UNLOCK = 'Unlock with pass';
const TRAIL_SHEET: SheetRoute = { type: 'trail', trailId: 'haukankierros' };
const COORDINATES = /\d\d\.\d{5}, \d\d\.\d{5}/;
const PASS_URLS = [
  '/suggest-loop',
  '/suggest-loop?poiId=haukkalampi-parking',
  '/pick-waypoint?index=0',
  '/share-position',
  '/import-gpx',
  '/offline-area',
];

/** Launches the app with the location permission and the hiker on a trail. */
async function renderOnTrail(entitlementState: 'none' | 'trial', url = '/'): Promise<App> {
  const services = createFakeServices();
  services.location.controls.setState({ permission: 'precise', position: START });
  if (entitlementState === 'trial') {
    await entitlementStore.getStore(services).getState().startTrial();
  }
  return renderApp({ services, url });
}

/** Moves the clock in the background, which spares an hour of simulated location updates. */
async function expireTrial(app: App): Promise<void> {
  await setForeground(app, false);
  jest.setSystemTime(Date.now() + TRIAL_DURATION_MS);
  await setForeground(app, true);
}

function isLocked(): boolean {
  return screen.queryByRole('button', { name: UNLOCK }) !== null;
}

describe('without the pass', () => {
  test.each(PASS_URLS)('a link to %s shows a lock that opens Pass', async (url) => {
    const app = await renderOnTrail('none', url);
    await pressButton(UNLOCK);
    expect(app.getPathname()).toBe('/pass');
  });

  test.each(['Measure', 'Show my position'])('the map button "%s" opens Pass', async (name) => {
    const app = await renderOnTrail('none');
    await pressButton(name);
    expect(app.getPathname()).toBe('/pass');
  });

  test.each(['Measure from here', 'Follow', 'Export GPX'])(
    'the trail button "%s" opens Pass',
    async (name) => {
      const app = await renderOnTrail('none');
      await app.openSheet(TRAIL_SHEET);
      await pressButton(name);
      expect(app.getPathname()).toBe('/pass');
    },
  );

  test('"Time to here" opens Pass', async () => {
    const app = await renderOnTrail('none');
    await openTimeToHere(app);
    expect(app.getPathname()).toBe('/pass');
  });

  test.each(['/', '/share-position'])('the GPS stays off at %s', async (url) => {
    expect(getWatchMode(await renderOnTrail('none', url))).toBeNull();
  });
});

describe('when the trial expires', () => {
  test.each(PASS_URLS)('the open screen %s locks', async (url) => {
    const app = await renderOnTrail('trial', url);
    expect(isLocked()).toBe(false);
    await expireTrial(app);
    expect(isLocked()).toBe(true);
  });

  test.each<SheetRoute>([
    TRAIL_SHEET,
    { type: 'point', position: START },
    { type: 'measure' },
    { type: 'nearest' },
  ])('the open $type sheet locks', async (sheet) => {
    const app = await renderOnTrail('trial');
    await app.openSheet(sheet);
    expect(isLocked()).toBe(false);
    await expireTrial(app);
    expect(isLocked()).toBe(true);
  });

  test('"Time to here" locks', async () => {
    const app = await renderOnTrail('trial');
    await openTimeToHere(app);
    expect(isLocked()).toBe(false);
    await expireTrial(app);
    expect(isLocked()).toBe(true);
  });

  test('Follow pauses and turns the GPS off', async () => {
    const app = await renderOnTrail('trial');
    await app.openSheet(TRAIL_SHEET);
    await pressButton('Follow');
    expect(getWatchMode(app)).not.toBeNull();
    await expireTrial(app);
    expect(screen.getByText('Following is paused')).toBeOnTheScreen();
    expect(getWatchMode(app)).toBeNull();
  });

  test('the map drops the location dot', async () => {
    const app = await renderOnTrail('trial');
    expect(app.services.map.getFeatures('location')).not.toEqual([]);
    await expireTrial(app);
    expect(app.services.map.getFeatures('location')).toEqual([]);
  });

  test.each(['/', '/share-position'])("the hiker's coordinates disappear from %s", async (url) => {
    const app = await renderOnTrail('trial', url);
    expect(screen.queryAllByText(COORDINATES)).not.toEqual([]);
    await expireTrial(app);
    expect(screen.queryAllByText(COORDINATES)).toEqual([]);
  });
});
