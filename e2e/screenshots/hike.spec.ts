import { findOffTrailPosition, getTestHike, HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

const { destination, path } = getTestHike();
const HIKER = { position: path[0], headingDeg: 60 };

/** The app reads the permission and the location switch when it returns to the foreground. */
async function changeSystemSettings(
  app: AppDriver,
  settings: Record<string, unknown>,
): Promise<void> {
  await app.setFake('appState', { isForeground: false });
  await app.setFake('location', settings);
  await app.setFake('appState', { isForeground: true });
}

test('time to here', async ({ app, page }) => {
  await app.open({ hasPass: true });
  await changeSystemSettings(app, { ...HIKER, permission: 'precise' });
  await app.openSheet({ type: 'poi', poiId: destination.id });
  await app.capture('hike-01-place');
  await app.getButton('pois:timeToHere').click();
  await app.getButton('hike:directions').click();
  await app.capture('hike-02-directions');
  await app.setFake('battery', { levelPct: 15 });
  await page.clock.setSystemTime('2027-12-21T14:50:00+02:00');
  await changeSystemSettings(app, HIKER);
  await app.getButton('hike:directions').click();
  await app.capture('hike-03-sunset-and-battery');
  await app.setFake('battery', { levelPct: 82 });
  await app.setFake('location', { position: findOffTrailPosition(path[0]) });
  await app.getButton('hike:directions').click();
  await app.capture('hike-04-off-trail');
  await app.setFake('location', HIKER);
  await app.getButton('minimizeSheet').click();
  await app.capture('hike-05-banner');
  await app.getButton('hike:nearest.title').click();
  await app.capture('hike-06-nearest');
  await app.setFake('location', { position: path[path.length - 1] });
  await app.openSheet({ type: 'destination' });
  await app.capture('hike-07-arrived');
  await changeSystemSettings(app, { permission: 'denied' });
  await app.capture('hike-08-denied');
});

test('location states', async ({ app, page }) => {
  await app.open({ hasPass: true });
  await changeSystemSettings(app, { permission: 'denied', position: null });
  await app.getButton('location:locate').click();
  await app.capture('location-01-denied');
  await changeSystemSettings(app, { isServiceEnabled: false });
  await app.capture('location-02-services-off');
  await changeSystemSettings(app, { isServiceEnabled: true, permission: 'precise' });
  await app.capture('location-03-waiting');
  await app.setFake('location', { position: HELSINKI_CENTRE });
  await app.capture('location-04-far');
  await app.setFake('location', HIKER);
  await app.capture('location-05-tracking');
  await app.setFake('battery', { levelPct: 8 });
  await app.setFake('location', { position: null });
  await page.clock.setSystemTime('2027-05-15T09:55:00+03:00');
  await changeSystemSettings(app, {});
  await app.capture('location-06-stale-and-critical-battery');
  await app.setFake('battery', { levelPct: 82 });
  await changeSystemSettings(app, { ...HIKER, permission: 'approximate' });
  await app.getButton('location:locate').click();
  await app.capture('location-07-approximate');
});

test('share position', async ({ app, page }) => {
  await app.open({ path: '/share-position' });
  await app.capture('share-01-locked');
  await app.setFake('location', HIKER);
  await page.evaluate(() => window.kaarna.buyPass());
  await app.capture('share-02-position');
  await app.getButton('sharing:share').click();
  await page
    .getByRole('button', { name: app.translate('sharing:history.clear') })
    .scrollIntoViewIfNeeded();
  await app.capture('share-03-history');
  await app.setFake('location', { accuracyM: 800 });
  await page.clock.setSystemTime('2027-05-15T10:30:00+03:00');
  await page
    .getByText(app.translate('sharing:emergency.weakSignal', { accuracy: '800 m' }))
    .scrollIntoViewIfNeeded();
  await app.capture('share-04-weak-signal');
  await changeSystemSettings(app, { permission: 'denied' });
  await page
    .getByRole('heading', { name: app.translate('sharing:yourPosition') })
    .scrollIntoViewIfNeeded();
  await app.capture('share-05-denied');
});
