import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';

import { expect, test } from '../support/fixtures';

const TRAIL_PATH = findTrail(loadParkData(), 'haukankierros')!.geometry;

test('a hiker long-presses a trail, measures from there and saves the result', async ({
  app,
  page,
}) => {
  await app.open({ hasPass: true });
  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
  await app.pressMap(TRAIL_PATH[40], { isLong: true });
  await expect(page.getByLabel(/^Latitude: 60\.\d{5}$/)).toBeVisible();

  await page.getByRole('button', { name: 'Set as start' }).click();
  await app.pressMap(TRAIL_PATH[70]);
  await expect(page.getByLabel(/^Moving time: \d+\smin$/)).toBeVisible();

  await page.getByRole('button', { name: 'Save measurement' }).click();
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
});

test('a suggested loop opens in Measure with the distance of its card', async ({ app, page }) => {
  await app.open({ path: '/suggest-loop?poiId=kattila-parking', hasPass: true });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Find loops' }).click();
  const card = page.getByRole('button', { name: /Marked trails/ }).first();
  const expectedLabel = await card.getByLabel(/^Distance:/).getAttribute('aria-label');

  await card.click();
  await expect(page.getByRole('heading', { name: 'Measure' })).toBeVisible();
  await expect(page.getByLabel(/^Distance:/)).toHaveAttribute('aria-label', expectedLabel!);
});

test('choosing a waypoint on the map uncovers the map', async ({ app, page }) => {
  await app.open({ hasPass: true });
  await app.openSheet({ type: 'point', position: TRAIL_PATH[40] });
  await page.getByRole('button', { name: 'Set as start' }).click();
  await app.pressMap(TRAIL_PATH[70]);
  await page.getByRole('button', { name: app.translate('common:expandSheet') }).click();
  await page.getByRole('button', { name: 'Add stop' }).click();
  await page.getByRole('button', { name: 'Choose on the map' }).click();

  await app.pressMap(TRAIL_PATH[55]);
  await expect(page.getByLabel(/^Stop C: Haukankierros/)).toBeAttached();
});
