import { expect, test } from '../support/fixtures';

test('a downloaded area replaces the offline banner, also after a reload', async ({
  app,
  page,
}) => {
  const banner = page.getByText('Map background needs internet');
  await app.open({ hasPass: true, isOnline: true });
  await expect(banner).toBeVisible();

  await app.setFake('tiles', { availability: 'available' });
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('button', { name: 'Download offline map area' }).click();
  await page.getByRole('button', { name: 'Download: Topo and street' }).click();
  await expect(page.getByText('Ready offline')).toBeVisible({ timeout: 30_000 });

  await app.open({ isOnline: false });
  await app.waitForMap();
  await expect(banner).toBeHidden();
});

test('the offline banner is hidden while the battery banner shows', async ({ app, page }) => {
  const banner = page.getByText('Map background needs internet');
  await app.open();
  await expect(banner).toBeVisible();

  await app.setFake('battery', { levelPct: 15 });
  await expect(page.getByText(/^Battery 15%/)).toBeVisible();
  await expect(banner).toBeHidden();

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(banner).toBeVisible();
});
