import { expect, test } from '../support/fixtures';

test('a saved trail keeps its new name over a reload, and can be deleted', async ({
  app,
  page,
}) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await app.open();
  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
  // The toast sits above the sheet, so its button moves until the sheet has risen.
  await app.waitForMap();
  await getButton('Save Haukankierros').click();
  await getButton('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday loop');
  await page.keyboard.press('Enter');
  await expect(getButton('Remove Haukankierros from Saved')).toBeVisible();

  await app.open({ path: '/saved' });
  await getButton('Options for Sunday loop').click();
  await getButton('Delete').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
