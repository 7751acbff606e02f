import { test } from '../support/fixtures';

test('offline: banner and layers', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: app.translate('dismiss') }).click();
  await app.capture('offline-chip');
  await app.openSheet({ type: 'layers' });
  await app.capture('offline-layers-free');
  await app.navigate('/offline-area');
  await app.capture('offline-area-locked');
});

test('offline: area states', async ({ app, page }) => {
  function pressAreaButton(actionKey: string, areaId: string): Promise<void> {
    const name = `${app.translate(`offline:${actionKey}`)}: ${app.translate(`offline:areas.${areaId}.name`)}`;
    return page.getByRole('button', { name }).click();
  }

  await app.open({ hasPass: true });
  await app.setFake('offlinePacks', { freeBytes: 120e6 });
  await app.navigate('/offline-area');
  await app.capture('offline-area-needs-internet');
  await app.setFake('tiles', { availability: 'available' });
  await app.setFake('network', { isOnline: true });
  await app.capture('offline-area-low-space');

  await app.setFake('offlinePacks', { freeBytes: 8e9, fault: 'stall' });
  await app.setFake('appState', { isForeground: false });
  await app.setFake('appState', { isForeground: true });
  await pressAreaButton('download', 'vector');
  await page.getByText(/^40 ?%/).waitFor();
  await app.capture('offline-area-downloading');
  await page.getByRole('button', { name: app.translate('offline:cancel') }).click();

  await app.setFake('offlinePacks', { fault: 'none' });
  await pressAreaButton('download', 'vector');
  await page.getByText(app.translate('offline:ready')).waitFor();
  await app.setFake('offlinePacks', { fault: 'refuse' });
  await pressAreaButton('download', 'satellite');
  await app.capture('offline-area-ready-and-failed');
  await pressAreaButton('delete', 'vector');
  await app.capture('offline-area-delete');

  await app.getButton('back').click();
  await app.waitForMap();
  await app.openSheet({ type: 'layers' });
  await app.capture('offline-layers-downloaded');
});
