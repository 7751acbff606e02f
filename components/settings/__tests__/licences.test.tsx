import { screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/appActions';
import { renderApp } from '@/dev/testing/renderApp';

let mockIsCatalogueLoaded = false;

jest.mock('@/assets/licences.json', () => {
  mockIsCatalogueLoaded = true;
  return jest.requireActual('@/assets/licences.json');
});

// A module loads once per test file, so this test comes first.
it('loads the licences only when their screen opens', async () => {
  await renderApp({ url: '/settings/credits' });
  expect(mockIsCatalogueLoaded).toBe(false);
  await pressButton(/^Open-source licences/);
  expect(mockIsCatalogueLoaded).toBe(true);
});

it("opens a package's licence from the list, offline", async () => {
  await renderApp({ url: '/settings/licences', isOnline: false });
  await pressButton('abort-controller, MIT');
  expect(screen.getByText(/^Copyright .* Toru Nagashima/)).toBeOnTheScreen();
});

it("shows both a font's licence and its package's", async () => {
  await renderApp({ url: '/settings/licences/text?name=%40expo-google-fonts%2Finter' });
  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
  expect(screen.getByText('MIT License')).toBeOnTheScreen();
});

it('leads back to the map from a link to an unknown package', async () => {
  const app = await renderApp({ url: '/settings/licences/text?name=unknown' });
  await pressButton('Back to the map');
  expect(app.getPathname()).toBe('/');
});
