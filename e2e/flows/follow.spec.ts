import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';

import { expect, test } from '../support/fixtures';

const { id, geometry } = findTrail(loadParkData(), 'haukankierros')!;

test('a followed trail counts down, and offers the way to its start', async ({ app, page }) => {
  await app.open({ hasPass: true });
  await app.setFake('location', { position: geometry[0] });
  await app.openSheet({ type: 'trail', trailId: id });
  await page.getByRole('button', { name: 'Follow' }).dispatchEvent('click');
  await expect(page.getByText(/Turn back by/)).toBeVisible();

  await page.clock.setSystemTime('2027-05-15T10:10:00+03:00');
  await app.setFake('location', { position: geometry[100] });
  await expect(page.getByText(/^2\.\d\skm$/).first()).toBeVisible();

  await page.getByRole('button', { name: 'Way to start' }).click();
  await expect(page.getByRole('heading', { name: 'Haukkalampi parking' })).toBeVisible();
});
