import { test } from '../support/fixtures';

test('settings', async ({ app, page }) => {
  const getButton = (key: string) => page.getByRole('button', { name: app.translate(key) });
  await app.open({ path: '/settings' });
  await app.capture('settings-top');

  await page
    .getByRole('radiogroup', { name: app.translate('settings:appearance.title') })
    .scrollIntoViewIfNeeded();
  await app.capture('settings-safety');

  await app.setFake('mail', { result: 'no_mail_app' });
  await getButton('settings:feedback.title').click();
  await page.getByText(app.translate('settings:independence')).scrollIntoViewIfNeeded();
  await app.capture('settings-no-mail-app');

  await getButton('settings:weightKg.title').click();
  await page.getByRole('textbox').fill('725');
  await getButton('saved:field.save').click();
  await app.capture('settings-weight-error');

  await app.navigate('/settings/battery-tips');
  await app.capture('settings-battery-tips');
  await app.navigate('/settings/credits');
  await app.capture('settings-credits');

  await page.getByText(app.translate('settings:credits.adaptation')).scrollIntoViewIfNeeded();
  await app.capture('settings-credits-software');
  await getButton('settings:licences.title').click();
  await app.capture('settings-licences');
  await page.getByRole('button', { name: '@expo-google-fonts/barlow-condensed' }).click();
  await app.capture('settings-licence-text');
});
