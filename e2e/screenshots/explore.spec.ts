import { test } from '../support/fixtures';

test('explore', async ({ app, page }) => {
  const pressControl = (role: 'button' | 'radio' | 'checkbox', key: string): Promise<void> =>
    page.getByRole(role, { name: app.translate(`explore:${key}`), exact: true }).click();

  await app.open({ path: '/explore' });
  await app.capture('explore-trails');
  await pressControl('button', 'rules.title');
  await app.capture('explore-rules');
  await pressControl('button', 'rules.title');
  await pressControl('radio', 'category.campfire');
  await app.capture('explore-campfires');
  await pressControl('radio', 'category.lake');
  await pressControl('checkbox', 'lesserKnownOnly');
  await app.capture('explore-lesser-known');
  await pressControl('radio', 'category.parking');
  await app.capture('explore-empty');
  await pressControl('radio', 'category.trails');
  await page.getByRole('checkbox', { name: '5+ km' }).click();
  await page
    .getByText(app.translate('explore:unmarkedNote'))
    .evaluate((note) => note.scrollIntoView({ block: 'center' }));
  await app.capture('explore-unmarked');
});

test('search', async ({ app, page }) => {
  await app.open({ path: '/search' });
  await app.capture('search-blank');
  await page.getByRole('searchbox').fill('haukalampi');
  await app.capture('search-results');
  await page.getByRole('searchbox').fill('Pallastunturi');
  await app.capture('search-no-result');
});
