import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { serveImagery, serveTiles } from '../support/serveTiles';

const HAUKKALAMPI: [number, number] = [24.5165, 60.3085];

const CAMERAS = {
  'whole-park': { center: [24.56, 60.31], zoom: 9.7 },
  region: { center: [24.53, 60.305], zoom: 11.3 },
  lake: { center: HAUKKALAMPI, zoom: 14.2 },
  campfire: { center: [24.5112, 60.3058], zoom: 16.6, bearing: 30 },
};

async function jumpTo(page: Page, camera: object): Promise<void> {
  await page.evaluate((options) => void window.kaarnaMap.jumpTo(options), camera);
}

test('the built-in map from the whole park to one campfire', async ({ app, page }) => {
  await app.open();
  await app.capture('map-initial');
  for (const [name, camera] of Object.entries(CAMERAS)) {
    await jumpTo(page, camera);
    await app.capture(`map-${name}`);
  }

  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
  await app.capture('map-selection');

  await app.openSheet({ type: 'legend' });
  await app.capture('map-legend');
  await page.getByRole('button', { name: app.translate('common:expandSheet') }).click();
  await page.getByText(app.translate('legend:entries.field')).scrollIntoViewIfNeeded();
  await app.capture('map-legend-end');
});

test('the region after a theme change', async ({ app, page, colorScheme }) => {
  await app.open();
  await app.waitForMap();
  await jumpTo(page, CAMERAS.region);
  await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
  await app.capture('map-theme-change');
});

test('the topo and street backgrounds', async ({ app, page }) => {
  await app.open();
  await app.setFake('tiles', { availability: 'available', tileUrl: await serveTiles(page) });
  await app.setFake('network', { isOnline: true });
  await app.waitForMap();
  await jumpTo(page, CAMERAS.lake);
  await app.capture('map-topo');

  await app.openSheet({ type: 'layers' });
  await page.getByRole('radio', { name: app.translate('layers:styles.street') }).click();
  await page.getByRole('button', { name: app.translate('common:close') }).click();
  await app.capture('map-street');
});

test('the satellite background', async ({ app, page }) => {
  await app.open();
  await app.openSheet({ type: 'layers' });
  await page.getByRole('radio', { name: app.translate('layers:styles.satellite') }).click();
  await page.getByRole('button', { name: app.translate('common:close') }).click();
  await app.setFake('tiles', { availability: 'available', tileUrl: await serveImagery(page) });
  await app.setFake('network', { isOnline: true });
  await app.capture('map-satellite');
});
