import { test } from '../support/fixtures';

test('getting there', async ({ app, page }) => {
  await app.open({ path: '/getting-there' });
  await app.capture('getting-there-offline');

  await app.setFake('network', { isOnline: true });
  await app.capture('getting-there');

  await page
    .getByRole('button', { name: `${app.translate('gettingThere:drive')}: ` })
    .nth(2)
    .scrollIntoViewIfNeeded();
  await app.capture('getting-there-parking');
  await app.setFake('network', { isOnline: false });
  await app.capture('getting-there-parking-offline');
  await app.setFake('network', { isOnline: true });

  await page.getByRole('button', { name: /^Högbacka.*245A/ }).scrollIntoViewIfNeeded();
  await app.capture('getting-there-stops');

  await app.navigate('/getting-there?poiId=iso-holma-campfire');
  await app.capture('getting-there-closest');
});
