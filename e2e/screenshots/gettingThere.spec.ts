import { test } from '../support/fixtures';

test('getting there', async ({ app, page }) => {
  await app.open({ path: '/getting-there' });
  await app.capture('getting-there-offline');

  await app.setFake('network', { isOnline: true });
  await app.capture('getting-there');

  await page.getByRole('button', { name: /^Högbacka.*245A/ }).scrollIntoViewIfNeeded();
  await app.capture('getting-there-stops');

  await app.navigate('/getting-there?poiId=kattila-parking');
  await app.capture('getting-there-closest');
});

test('unknown link', async ({ app }) => {
  await app.open({ path: '/no-such-page' });
  await app.capture('not-found');
});
