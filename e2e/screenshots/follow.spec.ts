import { offsetPosition } from '@/dev/testing/simulateWalk';
import type { LatLon } from '@/lib/geo/types';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';

import { test } from '../support/fixtures';

const { id, geometry } = findTrail(loadParkData(), 'korpinkierros')!;

test('following a trail', async ({ app, page }) => {
  /** Returns to the app at `time` on a December day, at `position`. */
  async function moveHiker(time: string, position: LatLon | null, day = 21): Promise<void> {
    await app.setFake('appState', { isForeground: false });
    await page.clock.setSystemTime(`2026-12-${day}T${time}+02:00`);
    await app.setFake('location', { position });
    await app.setFake('appState', { isForeground: true });
    await page.waitForTimeout(500);
  }

  await app.open({ hasPass: true, time: '2026-12-21T11:30:00+02:00' });
  await app.setFake('location', { position: null });
  await app.openSheet({ type: 'trail', trailId: id });
  await app.getButton('follow:follow').dispatchEvent('click');
  await app.capture('follow-01-waiting');
  await moveHiker('11:35:00', offsetPosition(geometry[0], 300, -60));
  await app.capture('follow-02-not-joined');
  await moveHiker('11:40:00', geometry[0]);
  await moveHiker('12:15:00', geometry[140]);
  await app.capture('follow-03-on-route');
  await app.getButton('minimizeSheet').dispatchEvent('click');
  await app.capture('follow-04-banner');

  for (const time of ['12:20:00', '12:20:20', '12:20:40'])
    await moveHiker(time, offsetPosition(geometry[140], -220, 60));
  await app.capture('follow-05-wrong-turn-banner');
  await app.openSheet({ type: 'follow' });
  await app.capture('follow-06-wrong-turn');

  await app.setFake('notifications', { permission: 'denied' });
  for (const time of ['12:40:00', '12:40:20']) await moveHiker(time, geometry[200]);
  await app.getButton('expandSheet').dispatchEvent('click');
  await app.capture('follow-07-notifications-denied');
  await app.getButton('minimizeSheet').dispatchEvent('click');
  await moveHiker('14:10:00', geometry[230]);
  await app.openSheet({ type: 'follow' });
  await app.capture('follow-08-turn-back');
  await app.getButton('follow:return').dispatchEvent('click');
  await app.capture('follow-09-way-to-start');
  await moveHiker('14:40:00', geometry[60]);
  await moveHiker('15:00:00', geometry[0]);
  await app.capture('follow-10-arrived');

  await app.getButton('follow:done').dispatchEvent('click');
  await moveHiker('17:00:00', geometry[0]);
  await app.openSheet({ type: 'trail', trailId: id });
  await app.getButton('follow:follow').dispatchEvent('click');
  await app.capture('follow-11-after-sunset');
  await app.setFake('notifications', { permission: 'granted', needsExactAlarmAccess: true });
  await moveHiker('08:30:00', geometry[20], 22);
  await app.capture('follow-12-before-sunrise');
  await app.getButton('expandSheet').dispatchEvent('click');
  await app.capture('follow-13-inexact-reminder');
});

test('the trial ends during a walk', async ({ app, page }) => {
  await app.open({ path: '/pass', time: '2026-12-21T11:30:00+02:00' });
  await page.getByRole('button', { name: app.translate('pass:startTrial') }).click();
  await app.setFake('location', { position: geometry[0] });
  await app.openSheet({ type: 'trail', trailId: id });
  await app.getButton('follow:follow').dispatchEvent('click');
  await page.getByText(app.translate('follow:foregroundOnly')).waitFor();
  await app.setFake('appState', { isForeground: false });
  await page.clock.setSystemTime('2026-12-21T12:35:00+02:00');
  await app.setFake('appState', { isForeground: true });
  await app.capture('follow-14-paused');
  await app.getButton('close').click();
  await app.capture('follow-15-paused-banner');
});
