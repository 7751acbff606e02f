import { test } from '../support/fixtures';

test('pass: store states', async ({ app, page }) => {
  const pressButton = (key: string) =>
    page.getByRole('button', { name: app.translate(`pass:${key}`, { price: '€4.99' }) }).click();

  await app.open({ isOnline: true });
  await app.setFake('billing', { availability: 'unresponsive' });
  await app.navigate('/pass');
  await app.capture('pass-price-loading');
  await page.getByText(app.translate('pass:notices.unreachable.title')).waitFor();
  await app.capture('pass-unreachable');

  await app.setFake('billing', { availability: 'available' });
  await pressButton('reloadPrice');
  await app.capture('pass-none');
  await pressButton('restore');
  await app.capture('pass-nothing-to-restore');

  await app.setFake('billing', { purchaseOutcome: 'cancel', delayMs: 6000 });
  await pressButton('buy');
  await app.capture('pass-purchasing');
  await page.getByText(app.translate('pass:notices.cancelled.title')).waitFor();
  await app.capture('pass-cancelled');

  await app.setFake('billing', { purchaseOutcome: 'pending', delayMs: 0 });
  await pressButton('buy');
  await app.capture('pass-pending');
  await app.setFake('billing', { ownership: 'owned' });
  await app.capture('pass-active');
  await app.setFake('billing', { ownership: 'revoked' });
  await app.capture('pass-revoked');
});

test('pass: trial states', async ({ app, page }) => {
  async function skipMinutes(minutes: number): Promise<void> {
    await app.setFake('appState', { isForeground: false });
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
    await app.setFake('appState', { isForeground: true });
  }

  await app.open();
  await app.navigate('/pass');
  await page.getByRole('button', { name: app.translate('pass:startTrial') }).click();
  await skipMinutes(18);
  await app.navigate('/pass');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.capture('pass-trial');

  await app.getButton('close').click();
  await app.waitForMap();
  await skipMinutes(32);
  await app.capture('pass-trial-warning');

  await app.openSheet({ type: 'measure' });
  await skipMinutes(10);
  await page.getByText(app.translate('pass:alerts.trial_ended')).waitFor();
  await page.getByRole('alert').last().waitFor({ state: 'hidden' });
  await app.capture('pass-locked-sheet');
  await app.navigate('/pass');
  await app.capture('pass-expired');
});
