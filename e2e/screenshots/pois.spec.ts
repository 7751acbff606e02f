import { test } from '../support/fixtures';

test('POIs without the pass, offline', async ({ app, page }) => {
  await app.open();
  await app.openSheet({ type: 'poi', poiId: 'mustalampi-campfire' });
  await app.capture('poi-campfire');
  await page.getByRole('button', { name: app.translate('expandSheet') }).click();
  await app.capture('poi-campfire-full');
  await app.openSheet({ type: 'poi', poiId: 'kolmoislampi-campfire' });
  await app.capture('poi-reservation');
  await app.openSheet({ type: 'poi', poiId: 'haukkalampi-parking' });
  await app.capture('poi-parking-offline');
});

test('POIs with the pass, online', async ({ app, page }) => {
  await app.open({ isOnline: true });
  await app.setFake('location', {
    permission: 'precise',
    position: { lat: 60.30972, lon: 24.51698 },
  });
  await app.openSheet({ type: 'poi', poiId: 'kattila-bus-stop' });
  await app.capture('poi-seasonal-stop');
  await app.openSheet({ type: 'poi', poiId: 'haltia-bus-stop' });
  await app.capture('poi-stop');
  await page.evaluate(() => window.kaarna.buyPass());
  await app.openSheet({ type: 'poi', poiId: 'suolikas-lake' });
  await page.getByText(/min · /).waitFor();
  await app.capture('poi-time-left');
});
