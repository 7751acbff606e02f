import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { PARK_CENTER } from '@/lib/map/parkBounds';

const TRAIL_SHEET = { type: 'trail', trailId: 'haukankierros' } as const;
const queryTrailTitle = () => screen.queryByRole('heading', { name: 'Haukankierros' });

afterEach(() => jest.restoreAllMocks());

test('a press on empty ground closes a detail sheet', async () => {
  const app = await renderApp();
  await app.openSheet(TRAIL_SHEET);
  act(() => app.services.map.press(PARK_CENTER));
  expect(queryTrailTitle()).toBeNull();
});

test('the tab bar is hidden while a sheet is open', async () => {
  const app = await renderApp();
  expect(screen.getAllByRole('tab')).toHaveLength(4);
  await app.openSheet(TRAIL_SHEET);
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

test("Android's back button closes the top sheet first", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderApp();
  await app.openSheet(TRAIL_SHEET);
  fireEvent.press(screen.getAllByRole('button', { name: /^Mustalampi/ })[0]);
  await advanceTime();

  // Android calls the newest listener first, and stops at the first that returns true.
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener).reverse();
  act(() => void listeners.some((listener) => listener()));
  await advanceTime();

  expect(queryTrailTitle()).toBeOnTheScreen();
});

test('an unknown link offers the way back to the map', async () => {
  const app = await renderApp({ url: '/no-such-page' });
  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));
  await advanceTime();
  expect(app.getPathname()).toBe('/');
});

test('a crash offers the way back to the map', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  await app.openSheet({ type: 'trail', trailId: 'no-such-trail' });

  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Measure' })).toBeOnTheScreen();
});
