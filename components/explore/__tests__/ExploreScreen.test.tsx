import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/dev/testing/appActions';
import { renderApp } from '@/dev/testing/renderApp';
import { PARK_RULES_URL } from '@/lib/links/parkPageUrls';

test('a trail card opens the trail on the map', async () => {
  const app = await renderApp({ url: '/explore' });
  await pressButton(/^Haukankierros, 3\.\d\skm · Loop, From Haukkalampi, Blue markers/);
  expect(app.getPathname()).toBe('/');
  expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
});

test('a POI card opens the POI on the map', async () => {
  await renderApp({ url: '/explore' });
  await pressControl('Huts', 'radio');
  await pressButton(/^Takala lean-to/);
  expect(screen.getByRole('heading', { name: 'Takala lean-to' })).toBeOnTheScreen();
});

test('the length filter hides longer trails', async () => {
  await renderApp({ url: '/explore' });
  await pressControl('Under 3 km', 'checkbox');
  expect(screen.getByText('Punarinnankierros')).toBeOnTheScreen();
  expect(screen.queryByText('Korpinkierros')).toBeNull();
});

test('pressing the selected length again clears it', async () => {
  await renderApp({ url: '/explore' });
  await pressControl('Under 3 km', 'checkbox');
  await pressControl('Under 3 km', 'checkbox');
  expect(screen.getByText('Korpinkierros')).toBeOnTheScreen();
});

test('the lesser-known filter hides well-known POIs', async () => {
  await renderApp({ url: '/explore' });
  await pressControl('Campfires', 'radio');
  await pressControl('Lesser-known only', 'checkbox');
  expect(screen.getByText('Urja campfire site')).toBeOnTheScreen();
  expect(screen.queryByText('Mustalampi campfire site')).toBeNull();
});

test('an empty list offers to clear the filter and keeps the category', async () => {
  await renderApp({ url: '/explore' });
  await pressControl('Parking', 'radio');
  await pressControl('Lesser-known only', 'checkbox');
  await pressButton('Clear the filter');
  expect(screen.getByText('Haukkalampi parking')).toBeOnTheScreen();
});

test('the rules link to the official ones', async () => {
  const { services } = await renderApp({ url: '/explore', isOnline: true });
  await pressButton('Park rules');
  await pressControl(/^Official park rules/, 'link');
  expect(services.links.controls.getState().openedWebPages).toEqual([PARK_RULES_URL]);
});

test.each([
  [false, '/pass'],
  [true, '/suggest-loop'],
])('with hasPass %s, "Suggest a loop" opens %s', async (hasPass, expectedPathname) => {
  const app = await renderApp({ url: '/explore', hasPass });
  await pressButton('Suggest a loop');
  expect(app.getPathname()).toBe(expectedPathname);
});
