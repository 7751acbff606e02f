import { getTestHike } from '@/dev/testing/hikeFixtures';

import { expect, test } from '../support/fixtures';

const { destination, path } = getTestHike();

test('a hiker walks to a POI and shares their position on the way', async ({ app, page }) => {
  await app.open({ hasPass: true });
  await app.setFake('location', { position: path[0] });
  await app.openSheet({ type: 'poi', poiId: destination.id });
  await page.getByRole('button', { name: 'Time to here' }).click();
  const distance = page.getByLabel(/^Along trails: /);
  const startDistance = await distance.innerText();

  await app.setFake('location', { position: path[Math.floor(path.length / 2)] });
  await expect(distance).not.toHaveText(startDistance, { useInnerText: true });

  await page.getByRole('button', { name: 'Share position' }).click();
  await expect(page.getByRole('button', { name: 'Call 112' })).toBeVisible();
  await page.getByRole('button', { name: 'Share position' }).click();
  await expect(page.getByText('Shared', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await app.setFake('location', { position: path[path.length - 1] });
  await expect(page.getByText('You have arrived')).toBeVisible();
});
