import format1Records from '@/dev/testing/storageFormat1.json';

import { expect, test } from '../support/fixtures';
import { seedStorage } from '../support/seedStorage';

const SAVED_RECORDS = Object.fromEntries(
  Object.entries(format1Records).filter(([key]) => /^kaarna\/(saved|imported)/.test(key)),
);

test('saved records', async ({ app, page }) => {
  await seedStorage(page, SAVED_RECORDS);
  await app.open({ path: '/saved' });
  await app.capture('saved-list');

  await app.getButton('saved:optionsFor', { name: 'Eväspaikka' }).click();
  await app.capture('saved-options');
  await app.getButton('saved:rename').click();
  await page.getByRole('textbox').fill('');
  await app.getButton('saved:field.save').click();
  await app.capture('saved-rename-error');

  await app.setFake('storage', { isWriteFailing: true });
  await page.getByRole('textbox').fill('Lunch rock above the lake, where we saw the woodpecker');
  await app.getButton('saved:field.save').click();
  await app.capture('saved-write-failed');
  await app.setFake('storage', { isWriteFailing: false });
  await page
    .getByRole('button', { name: app.translate('common:tryAgain') })
    .last()
    .click();

  await app.getButton('saved:optionsFor', { name: 'Haukankierros' }).click();
  await app.getButton('saved:delete').click();
  await app.capture('saved-undo');

  await page.getByRole('button', { name: /^Lunch rock/ }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.capture('saved-place-sheet');
});

test('nothing saved', async ({ app }) => {
  await app.open({ path: '/saved' });
  await app.capture('saved-empty');
});

test('records that cannot be shown', async ({ app, page }) => {
  await seedStorage(page, {
    ...SAVED_RECORDS,
    'kaarna/savedPlaces/damaged': { version: 1 },
    'kaarna/savedTrails/newer': { version: 2 },
  });
  await app.open({ path: '/saved' });
  await app.capture('saved-unreadable');
});

test('storage that cannot be read', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage keys are unavailable in this scenario');
    };
  });
  await seedStorage(page, SAVED_RECORDS);
  await app.open({ path: '/saved' });
  await app.capture('saved-read-failed');
});
