import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/appActions';
import { renderApp } from '@/dev/testing/renderApp';
import { LANGUAGES } from '@/lib/i18n/languages';
import { i18n } from '@/lib/i18n/i18n';
import { loadParkData } from '@/lib/park/loadParkData';
import { createSearchIndex } from '@/lib/search/createSearchIndex';

function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Trails and places'), query);
}

test.each(['/', '/explore'])('from %s, a result opens on the map', async (url) => {
  const app = await renderApp({ url });
  await pressButton('Search trails and places');
  typeQuery('vaarajarvi');
  await pressButton(/^Vääräjärvi campfire site/);
  expect(app.getPathname()).toBe('/');
  expect(screen.getByRole('heading', { name: 'Vääräjärvi campfire site' })).toBeOnTheScreen();
});

test('a blank query lists the marked trails', async () => {
  await renderApp({ url: '/search' });
  typeQuery('  ');
  await pressButton(/^Haukankierros/);
  expect(screen.getByRole('heading', { name: 'Haukankierros' })).toBeOnTheScreen();
});

test('a query with no result is quoted as plain text', async () => {
  await renderApp({ url: '/search' });
  typeQuery('<b>$t(close) {{query}}');
  expect(screen.getByText(/matches “<b>\$t\(close\) \{\{query\}\}”/)).toBeOnTheScreen();
});

test('a suggestion becomes the query', async () => {
  await renderApp({ url: '/search' });
  await pressButton('Drinking water');
  expect(screen.getByDisplayValue('Drinking water')).toBeOnTheScreen();
  expect(screen.getByText('Haltia nature centre')).toBeOnTheScreen();
});

test.each(LANGUAGES)('every %s suggestion has results', (language) => {
  const { searchRecords } = createSearchIndex(loadParkData(language));
  const queries = Object.values(
    i18n.t('search:suggestion', { lng: language, returnObjects: true }),
  );
  expect(queries.filter((query) => searchRecords(query).length === 0)).toEqual([]);
});
