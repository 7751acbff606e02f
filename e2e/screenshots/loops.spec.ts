import { test } from '../support/fixtures';

test('suggest a loop', async ({ app, page }) => {
  const pressLastButton = (key: string): Promise<void> =>
    page
      .getByRole('button', { name: app.translate(key) })
      .last()
      .click();
  await app.open({ path: '/suggest-loop' });
  await app.capture('loops-locked');

  await page.evaluate(() => window.kaarna.buyPass());
  await app.capture('loops-start');
  await page
    .getByRole('button', { name: /^Haukkalam/ })
    .first()
    .click();
  await app.capture('loops-time');
  await pressLastButton('loops:continue');
  await page.getByRole('radio', { name: app.translate('loops:features.campfire') }).click();
  await app.capture('loops-feature');
  await pressLastButton('loops:findLoops');
  const cards = page.getByRole('button', { name: app.translate('measure:surfaces.marked') });
  await cards.first().waitFor();
  await app.capture('loops-results');
  await cards.last().scrollIntoViewIfNeeded();
  await app.capture('loops-results-end');
  await cards.last().click();
  await app.capture('loops-in-measure');

  await app.navigate('/suggest-loop?poiId=luukki-parking');
  await page.getByRole('radio', { name: /^1/ }).click();
  await pressLastButton('loops:continue');
  await page.getByRole('radio', { name: app.translate('loops:features.view') }).click();
  await pressLastButton('loops:findLoops');
  await page.getByText(app.translate('loops:noLoop.title')).waitFor();
  await app.capture('loops-none');
});
