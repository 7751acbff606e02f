import { test } from '../support/fixtures';

test('trail detail', async ({ app, page }) => {
  await app.open();
  await app.capture('map-free-offline');

  await app.openSheet({
    type: 'trailChoice',
    trailIds: ['haukankierros', 'korpinkierros', 'kattila-haukkalampi'],
  });
  await app.capture('trail-choice');

  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
  await app.capture('trail-free');

  await page.evaluate(() => window.kaarna.buyPass());
  await page.getByRole('img', { name: /\d/ }).click({ position: { x: 170, y: 40 } });
  await app.capture('trail-pass');

  await page.getByRole('button', { name: app.translate('expandSheet') }).click();
  await app.capture('trail-expanded');

  await page.getByText(app.translate('gettingThere:busesFromHere')).last().scrollIntoViewIfNeeded();
  await app.capture('trail-access');

  await page.getByRole('button', { name: app.translate('trails:showOnMap') }).click();
  await app.capture('trail-on-map');
});

test('flyover', async ({ app, page }) => {
  await app.open();
  await app.waitForMap();
  await page.getByRole('button', { name: app.translate('flyover:needsInternet') }).click();
  await app.capture('flyover-offline');

  await app.setFake('network', { isOnline: true });
  await app.getButton('flyover:title').click();
  await app.capture('flyover-choice');

  await page.getByRole('button', { name: /^Haukankierros/ }).click();
  await page.waitForTimeout(5000);
  await page.getByRole('button', { name: app.translate('flyover:pause') }).click();
  await app.capture('flyover-paused');
});
