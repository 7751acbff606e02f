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
