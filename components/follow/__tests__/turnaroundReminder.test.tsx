import { act, screen } from '@testing-library/react-native';

import { endPass, pressButton, setForeground } from '@/dev/testing/appActions';
import {
  WINTER_NOON,
  startWalk,
  walkTo,
  getPendingNotifications,
} from '@/dev/testing/followActions';
import { HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { advanceTime } from '@/dev/testing/renderApp';
import { getSunset } from '@/lib/daylight/getSunset';

describe('the turnaround reminder', () => {
  test('is scheduled once, for the time on the sheet and before sunset', async () => {
    const notifications = getPendingNotifications(await startWalk());
    const [{ deliveryTime }] = notifications;
    const time = new Date(deliveryTime).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/Helsinki',
      timeStyle: 'short',
    });
    expect(notifications).toHaveLength(1);
    expect(deliveryTime).toBeLessThan(getSunset(WINTER_NOON).getTime());
    expect(screen.getByText(`Turn back by ${time}`)).toBeOnTheScreen();
  });

  test('is cancelled when the walk ends', async () => {
    const app = await startWalk();
    await pressButton('End walk');
    expect(getPendingNotifications(app)).toEqual([]);
  });

  test('returns when ending the walk is undone', async () => {
    const app = await startWalk();
    await pressButton('End walk');
    await pressButton('Undo');
    await advanceTime(100);
    expect(getPendingNotifications(app)).toHaveLength(1);
  });

  test('points to the settings when notifications are denied', async () => {
    const app = await startWalk({ promptAnswer: 'denied' });
    await pressButton('Open settings');
    expect(app.services.links.controls.getState().systemSettingsOpenCount).toBe(1);
    expect(getPendingNotifications(app)).toEqual([]);
  });

  test('is scheduled once notifications are allowed in the settings', async () => {
    const app = await startWalk({ promptAnswer: 'denied' });
    await setForeground(app, false);
    app.services.notifications.controls.setState({ permission: 'granted' });
    await setForeground(app, true);
    expect(getPendingNotifications(app)).toHaveLength(1);
  });

  test('stays scheduled when the pass ends during the walk', async () => {
    const app = await startWalk();
    await endPass(app);
    expect(getPendingNotifications(app)).toHaveLength(1);
  });

  test('is cancelled for a hiker who has gone home without ending the walk', async () => {
    const app = await startWalk();
    act(() => app.services.location.controls.setState({ position: HELSINKI_CENTRE }));
    await advanceTime(10_000);
    expect(getPendingNotifications(app)).toEqual([]);
  });

  test('is not scheduled again by a restart the next morning', async () => {
    const app = await startWalk();
    app.services.location.controls.setState({ position: null });
    app.services.notifications.controls.setState({ pendingNotifications: [] });
    jest.setSystemTime(new Date('2026-12-22T10:00:00+02:00'));
    await app.restart();
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: /Haukankierros/ })).toBeOnTheScreen();
    expect(getPendingNotifications(app)).toEqual([]);
  });

  test("points to Android's alarm setting where it can come late", async () => {
    const app = await startWalk({ needsExactAlarmAccess: true });
    await pressButton('Open settings');
    expect(app.services.notifications.controls.getState().exactAlarmSettingsOpenCount).toBe(1);
  });

  test('is shown as missing beside its time when notifications are denied', async () => {
    await startWalk({ promptAnswer: 'denied' });
    expect(screen.getByText('No reminder is set')).toBeOnTheScreen();
  });

  test('says so when the system refuses it', async () => {
    await startWalk({ shouldFailScheduling: true });
    expect(screen.getByText(/Couldn't set the reminder/)).toBeOnTheScreen();
  });

  test('when it is due, one press follows the way to the start', async () => {
    const app = await startWalk();
    await walkTo(app, 1500, 170);
    expect(screen.getByText('Time to head back')).toBeOnTheScreen();
    await pressButton('Way to start');
    expect(screen.getByRole('heading', { name: 'Haukkalampi parking' })).toBeOnTheScreen();
    expect(getPendingNotifications(app)).toEqual([]);
  });
});
