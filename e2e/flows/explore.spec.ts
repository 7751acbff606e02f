import { expect, test } from '../support/fixtures';

test('a hiker browses Explore, opens a POI and searches with a typo', async ({ app, page }) => {
  await app.open({ path: '/explore' });
  await page.getByRole('radio', { name: 'Campfires' }).click();
  await page.getByRole('checkbox', { name: 'Lesser-known only' }).click();
  await page.getByRole('button', { name: /^Urja campfire site/ }).click();
  await expect(page.getByRole('heading', { name: 'Urja campfire site' })).toBeVisible();

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Search trails and places' }).click();
  await page.getByRole('searchbox').pressSequentially('korpinkieros');
  await page.getByRole('button', { name: /^Korpinkierros,/ }).click();
  await expect(page.getByRole('heading', { name: 'Korpinkierros' })).toBeVisible();
});
