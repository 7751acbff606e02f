import { expect, test } from '../support/fixtures';

test('unknown link', async ({ app }) => {
  await app.open({ path: '/no-such-page' });
  await app.capture('error-not-found');
});

test.describe(() => {
  test.use({ expectedErrorPattern: /no-such-trail/ });

  test('crash', async ({ app, page }) => {
    await app.open();
    // The development build covers a caught error with its own overlay.
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
    await app.openSheet({ type: 'trail', trailId: 'no-such-trail' });
    await expect(page.getByText(app.translate('crash.title'))).toBeVisible();
    await app.capture('error-crash');
  });
});
