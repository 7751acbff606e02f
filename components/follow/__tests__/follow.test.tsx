import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { createFakeServices } from '@/dev/createFakeServices';
import type { FakeNotificationsState } from '@/dev/notifications.fake';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { offsetPosition } from '@/dev/testing/simulateWalk';
import { getSunset } from '@/lib/daylight/getSunset';
import { INITIAL_ENTITLEMENT } from '@/lib/entitlement/entitlement';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import { entitlementStore } from '@/lib/stores/entitlementStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

type App = Awaited<ReturnType<typeof renderApp>>;

const trail = findTrail(loadParkData(), 'haukankierros')!;
const WINTER_NOON = new Date('2026-12-21T12:00:00+02:00');

beforeEach(() => jest.clearAllMocks());

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function setForeground({ services }: App, isForeground: boolean): Promise<void> {
  act(() => services.appState.controls.setState({ isForeground }));
  await advanceTime(100);
}

async function startWalk(
  notifications: Partial<FakeNotificationsState> = {},
  hasPass = true,
): Promise<App> {
  const services = createFakeServices();
  services.location.controls.setState({ position: trail.geometry[0] });
  services.notifications.controls.setState(notifications);
  const app = await renderApp({ services, hasPass });
  jest.setSystemTime(WINTER_NOON);
  await app.openSheet({ type: 'trail', trailId: trail.id });
  await pressButton('Follow');
  await advanceTime(100);
  return app;
}

/** Walks to `distanceM` along the trail with the phone in a pocket for `minutes`. */
async function walkTo(app: App, distanceM: number, minutes = 20): Promise<void> {
  await setForeground(app, false);
  jest.setSystemTime(Date.now() + minutes * 60_000);
  app.services.location.moveAlongPath(trail.geometry, distanceM);
  await setForeground(app, true);
}

async function leaveRoute({ services }: App): Promise<void> {
  act(() =>
    services.location.controls.setState({ position: offsetPosition(trail.geometry[0], 400, 0) }),
  );
  for (let fixCount = 0; fixCount < 6; fixCount++) await advanceTime(10_000);
}

function getPendingNotifications({ services }: App) {
  return services.notifications.controls.getState().pendingNotifications;
}

test('without the pass, Follow opens Pass', async () => {
  expect((await startWalk({}, false)).getPathname()).toBe('/pass');
});

test('the sheet says that following runs while the app is open', async () => {
  await startWalk();
  expect(screen.getByText('Following runs while Kaarna is open')).toBeOnTheScreen();
});

test('the distance left falls as the hiker advances', async () => {
  const app = await startWalk();
  expect(screen.getByText('3.8 km')).toBeOnTheScreen();
  await walkTo(app, 1000);
  expect(screen.getByText('2.8 km')).toBeOnTheScreen();
});

test('the next place is the first one ahead', async () => {
  await walkTo(await startWalk(), 2900, 50);
  expect(screen.getByRole('button', { name: /Mustalampi.*Next place/ })).toBeOnTheScreen();
});

test('the direction can be reversed', async () => {
  await startWalk();
  const direction = screen.getByText(/clockwise/i).props.children;
  await pressButton('Reverse direction');
  expect(screen.getByText(/clockwise/i).props.children).not.toBe(direction);
});

test('a sustained wrong turn plays one haptic and shows the way back', async () => {
  await leaveRoute(await startWalk());
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('You have left the route')).toBeOnTheScreen();
  expect(screen.getByText(/The route is \d+ m/)).toBeOnTheScreen();
});

test('a wrong turn shows over another sheet', async () => {
  const app = await startWalk();
  await app.openSheet({ type: 'legend' });
  act(() =>
    app.services.location.controls.setState({
      position: offsetPosition(trail.geometry[0], 400, 0),
    }),
  );
  for (let fixCount = 0; fixCount < 3; fixCount++) await advanceTime(10_000);
  expect(screen.getByText('You have left the route')).toBeOnTheScreen();
});

test('a walk that was left running for days is not resumed', async () => {
  const app = await startWalk();
  jest.setSystemTime(Date.now() + 2 * 24 * 3_600_000);
  await app.restart();
  expect(screen.queryByRole('button', { name: /Haukankierros/ })).toBeNull();
  expect(getPendingNotifications(app)).toEqual([]);
});

test('the walk and its progress survive a restart', async () => {
  const app = await startWalk();
  await walkTo(app, 1000);
  app.services.location.controls.setState({ position: null });
  await app.restart();
  expect(screen.getByRole('button', { name: /Haukankierros.*2\.8\skm left/ })).toBeOnTheScreen();
});

test('arriving ends the walk and cancels the reminder', async () => {
  const app = await startWalk();
  await walkTo(app, 2000, 40);
  await walkTo(app, trail.lengthM, 35);
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  expect(getPendingNotifications(app)).toEqual([]);
});

test('the screen stays on only when asked', async () => {
  await startWalk();
  expect(useKeepAwake).not.toHaveBeenCalled();
  fireEvent(screen.getByRole('switch', { name: /Keep screen on/ }), 'valueChange', true);
  expect(useKeepAwake).toHaveBeenCalled();
});

describe('the turn-back reminder', () => {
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
    await pressButton('Hide panel and continue');
    act(() =>
      entitlementStore.getStore(app.services).setState({ entitlement: INITIAL_ENTITLEMENT }),
    );
    await advanceTime(100);
    expect(screen.getByText('Following is paused')).toBeOnTheScreen();
    expect(getPendingNotifications(app)).toHaveLength(1);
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
    expect(screen.getByText('Back to Haukkalampi parking')).toBeOnTheScreen();
    expect(getPendingNotifications(app)).toEqual([]);
  });
});
