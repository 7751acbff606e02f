import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/lib/i18n/languages';
import { findPoi } from '@/lib/park/findPoi';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

const park = loadParkData();
const TRAIL_POSITION = findTrail(park, 'haukankierros')!.geometry[60];
/** South-west of the mapped area. */
const OFF_TRAIL_POSITION = { lat: 60.2, lon: 24.3 };
/** A footpath by the lake Levo-Antias that joins no other. */
const DISCONNECTED_POSITION = { lat: 60.326448, lon: 24.546643 };

async function pressLastButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function pickPoi(app: AppDriver, page: Page, poiId: string, locale?: string): Promise<void> {
  const language = LANGUAGES.find((code) => locale?.startsWith(code));
  const { name } = findPoi(loadParkData(language), poiId)!;
  await page.getByRole('searchbox', { name: app.translate('measure:picker.search') }).fill(name);
  await pressLastButton(page, name);
}

test('point sheet', async ({ app }) => {
  await app.open({ hasPass: true });
  await app.openSheet({ type: 'point', position: TRAIL_POSITION });
  await app.capture('measure-point');
  await app.openSheet({ type: 'point', position: OFF_TRAIL_POSITION });
  await app.capture('measure-point-off-trail');
});

test('measure', async ({ app, page, locale }) => {
  const pressButtonByKey = (key: string): Promise<void> =>
    pressLastButton(page, app.translate(key));
  await app.open({ hasPass: true });
  await app.openSheet({ type: 'measure' });
  await app.capture('measure-empty');

  await pressButtonByKey('measure:chooseStart');
  await app.capture('measure-picker');
  await pickPoi(app, page, 'haukkalampi-parking', locale);
  await app.capture('measure-start-only');
  await pressButtonByKey('measure:chooseEnd');
  await pickPoi(app, page, 'kattila-campfire', locale);
  await app.capture('measure-two-points');
  await pressButtonByKey('common:expandSheet');
  await app.capture('measure-two-points-full');

  await pressButtonByKey('measure:addStop');
  await pickPoi(app, page, 'iso-holma-campfire', locale);
  await pressButtonByKey('measure:returnToStart');
  await pressLastButton(page, app.translate('measure:stopLabel', { label: 'B', name: '' }));
  await app.capture('measure-stops');

  await pressButtonByKey('measure:save');
  await app.navigate('/saved');
  await page
    .getByRole('button', { name: app.translate('measure:loopName', { start: '' }) })
    .first()
    .click();
  await app.capture('measure-saved');
});

test('measure messages', async ({ app, page }) => {
  await app.open({ hasPass: true });
  await app.openSheet({ type: 'point', position: TRAIL_POSITION });
  await pressLastButton(page, app.translate('measure:point.setStart'));
  await app.openSheet({ type: 'point', position: DISCONNECTED_POSITION });
  await pressLastButton(page, app.translate('measure:point.setEnd'));
  await app.capture('measure-disconnected');
});
