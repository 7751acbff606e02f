import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';

import { expect, test } from '../support/fixtures';

const { geometry } = findTrail(loadParkData(), 'haukankierros');
/** An unmarked trail shares the loop's northern side, and no POI covers it. */
const northernmostVertex = geometry.reduce((north, vertex) =>
  vertex.lat > north.lat ? vertex : north,
);

test('a hiker taps a shared path, picks a trail, starts the trial and drags along the profile', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pressMap(northernmostVertex);
  await page.getByRole('button', { name: /^Haukankierros/ }).click();
  await expect(page.getByRole('heading', { name: 'Haukankierros' })).toBeVisible();

  await page.getByRole('button', { name: 'Unlock with pass' }).click();
  await page.getByRole('button', { name: 'Start 60-minute trial' }).click();
  await app.waitForMap();

  const profileBox = await page.getByRole('img', { name: /^Elevation profile/ }).boundingBox();
  await page.mouse.move(profileBox.x + 80, profileBox.y + 50);
  await page.mouse.down();
  await page.mouse.move(profileBox.x + 230, profileBox.y + 50, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText(/^2\.\d\skm · \d+\sm$/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.kaarnaMap.querySourceFeatures('cursor').length))
    .toBeGreaterThan(0);
});
