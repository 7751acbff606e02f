import { expect, test } from '../support/fixtures';

test('the language and a weight with a decimal comma survive a reload', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await page.getByRole('radio', { name: 'Suomi' }).click();
  await page.getByRole('button', { name: /^Paino/ }).click();
  await page.getByRole('textbox').fill('72,5');
  await page.getByRole('button', { name: 'Tallenna' }).click();

  await app.open({ path: '/settings' });
  await expect(page.getByText('72,5 kg')).toBeVisible();
});
