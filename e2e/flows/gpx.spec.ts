import { expect, test } from '../support/fixtures';

test('an exported trail imports with the same length, and can be saved and followed', async ({
  app,
  page,
}) => {
  await app.open({ hasPass: true });
  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).dispatchEvent('click');
  const filePath = await (await download).path();

  await app.navigate('/import-gpx');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(filePath);
  await expect(page.getByText("All on the park's trails")).toBeVisible();
  await expect(page.getByText('3.8 km', { exact: true }).first()).toBeVisible();

  await page.getByRole('button', { name: 'Save import' }).click();
  await expect(page.getByText('Import saved')).toBeVisible();
  await page.getByRole('button', { name: 'Follow' }).click();
  await expect(page.getByText('Distance left')).toBeVisible();
});
