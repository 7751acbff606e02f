import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { pressButton, pressControl } from '@/dev/testing/appActions';
import { HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { type App, renderApp } from '@/dev/testing/renderApp';
import type { LatLon } from '@/lib/geo/types';
import { PARK_RULES_URL } from '@/lib/links/parkPageUrls';
import { findPoi } from '@/lib/park/findPoi';
import { loadParkData } from '@/lib/park/loadParkData';

const park = loadParkData();
const campfire = findPoi(park, 'mustalampi-campfire')!;
const parking = findPoi(park, 'haukkalampi-parking')!;

async function openPoi(poiId: string, options?: Parameters<typeof renderApp>[0]): Promise<App> {
  const app = await renderApp(options);
  await app.openSheet({ type: 'poi', poiId });
  return app;
}

function openCampfireFrom(position: LatLon): Promise<App> {
  const services = createFakeServices();
  services.location.controls.setState({ permission: 'precise', position });
  return openPoi(campfire.id, { services, hasPass: true });
}

test('shows the name, category, description and facilities', async () => {
  await openPoi(campfire.id);
  for (const text of [campfire.name, 'Campfire site', campfire.description, 'Cooking shelter']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['urja-campfire', 'Lesser-known'],
  ['tikankolo-hut', 'Must be reserved'],
])('%s has the badge "%s"', async (poiId, label) => {
  await openPoi(poiId);
  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a campfire site warns of fire bans and links to the official rules', async () => {
  const { services } = await openPoi(campfire.id, { isOnline: true });
  expect(screen.getByText(/banned during a wildfire warning/)).toBeOnTheScreen();
  await pressButton('Official park rules');
  expect(services.links.controls.getState().openedWebPages).toEqual([PARK_RULES_URL]);
});

test('a link opens in the in-app browser', async () => {
  const { services } = await openPoi(campfire.id, { isOnline: true });
  await pressControl('About this place, luontoon.fi', 'link');
  expect(services.links.controls.getState().openedWebPages).toEqual([campfire.links[0].url]);
});

test('offline, a link is disabled and says "Needs internet"', async () => {
  await openPoi(campfire.id, { isOnline: false });
  expect(screen.getByRole('link', { name: 'About this place, Needs internet' })).toBeDisabled();
});

test('a passing trail opens over the sheet, and closing it returns to the POI', async () => {
  await openPoi(campfire.id);
  await pressButton(/^Punarinnankierros/);
  expect(screen.getByRole('heading', { name: 'Punarinnankierros' })).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByRole('heading', { name: campfire.name })).toBeOnTheScreen();
});

test('"Time to here" opens Pass without the pass', async () => {
  const app = await openPoi(campfire.id);
  await pressButton('Time to here');
  expect(app.getPathname()).toBe('/pass');
});

test('Directions opens Getting there without the pass', async () => {
  const app = await openPoi(campfire.id);
  await pressButton('Directions');
  expect(app.getPathname()).toBe('/getting-there');
});

test('Directions opens Getting there when the fix is far from the trails', async () => {
  const app = await openCampfireFrom(HELSINKI_CENTRE);
  await pressButton('Directions');
  expect(app.getPathname()).toBe('/getting-there');
});

test('with the pass and a fix, the time left shows at once', async () => {
  await openCampfireFrom(parking.accessPoint);
  expect(screen.getByText(/^\d+ min · \d+ m along trails$/)).toBeOnTheScreen();
});

test('Directions draws the path from a fix on a trail', async () => {
  const { services } = await openCampfireFrom(parking.accessPoint);
  await pressButton('Directions');
  expect(services.map.getFeatures('routes').length).toBeGreaterThan(0);
});

test("Drive opens the maps app with the parking place's coordinates", async () => {
  const { services } = await openPoi(parking.id, { isOnline: true });
  await pressButton('Drive');
  expect(services.links.controls.getState().openedUrls).toEqual([
    expect.stringMatching(/60\.3097\d*,24\.5169\d*/),
  ]);
});

test.each([
  ['Transit directions', /\/-\/Haltia[^/]*$/],
  ['Buses from here', /\/Haltia[^/]*\/-$/],
])('"%s" opens the journey planner with the stop', async (label, expectedUrl) => {
  const { services } = await openPoi('haltia-bus-stop', { isOnline: true });
  await pressButton(label);
  expect(services.links.controls.getState().openedUrls).toEqual([
    expect.stringMatching(expectedUrl),
  ]);
});

test('a seasonal stop names the nearest stop on line 245', async () => {
  await openPoi('hogbacka-bus-stop');
  expect(screen.getByText(/may be seasonal.*line 245 is Nuuksionpää/)).toBeOnTheScreen();
});

test('a parking place leads to loop suggestions', async () => {
  const app = await openPoi(parking.id, { hasPass: true });
  await pressButton('Suggest a loop');
  expect(app.getPathname()).toBe('/suggest-loop');
});
