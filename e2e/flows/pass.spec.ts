import { expect, test } from '../support/fixtures';

test('a bought pass survives a reload, and a refund ends it', async ({ app, page }) => {
  await app.open({ path: '/pass', isOnline: true });
  await page.getByRole('button', { name: 'Buy · €4.99' }).click();
  await expect(page.getByText('Your pass is active')).toBeVisible();

  await app.open({ path: '/pass', isOnline: true });
  await expect(page.getByText('Your pass is active')).toBeVisible();

  await app.setFake('billing', { ownership: 'revoked' });
  await expect(page.getByText('Your pass is no longer active')).toBeVisible();
});
