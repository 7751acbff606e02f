import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { createFakeServices } from '@/dev/createFakeServices';
import type { FakeNotificationsState } from '@/dev/notifications.fake';
import { HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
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
  { hasPass = true, time = WINTER_NOON } = {},
): Promise<App> {
  const services = createFakeServices();
  services.location.controls.setState({ position: trail.geometry[0] });
  services.notifications.controls.setState(notifications);
  const app = await renderApp({ services, hasPass });
  jest.setSystemTime(time);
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

async function leaveRoute({ services }: App, fixCount = 6): Promise<void> {
  act(() =>
    services.location.controls.setState({ position: offsetPosition(trail.geometry[0], 400, 0) }),
  );
  for (let index = 0; index < fixCount; index++) await advanceTime(10_000);
}

async function endPass({ services }: App): Promise<void> {
  act(() => entitlementStore.getStore(services).setState({ entitlement: INITIAL_ENTITLEMENT }));
  await advanceTime(100);
}

function getPendingNotifications({ services }: App) {
  return services.notifications.controls.getState().pendingNotifications;
}

test('without the pass, Follow opens Pass', async () => {
  expect((await startWalk({}, { hasPass: false })).getPathname()).toBe('/pass');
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
  expect(screen.getByText(/^Next: Mustalampi/)).toBeOnTheScreen();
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
  await leaveRoute(app, 3);
  expect(screen.getByText('You have left the route')).toBeOnTheScreen();
});

test('a walk that was left running for days is not resumed', async () => {
  const app = await startWalk();
  jest.setSystemTime(Date.now() + 2 * 24 * 3_600_000);
  await app.restart();
  expect(screen.queryByRole('button', { name: /Haukankierros/ })).toBeNull();
  expect(getPendingNotifications(app)).toEqual([]);
});

test('a walk that was left running for days ends when the app returns to the foreground', async () => {
  const app = await startWalk();
  await setForeground(app, false);
  app.services.location.controls.setState({ position: null });
  jest.setSystemTime(Date.now() + 2 * 24 * 3_600_000);
  await setForeground(app, true);
  expect(screen.queryByText('Haukankierros')).toBeNull();
});

test.each([
  ['15:12', 'The sun sets at 15:13'],
  ['17:00', 'The sun set at 15:13'],
])('a December start at %s advises a light, not turning back', async (time, expectedTitle) => {
  await startWalk({}, { time: new Date(`2026-12-21T${time}:00+02:00`) });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('If you set off now, take a light.')).toBeOnTheScreen();
});

test('the banner still warns after sunset', async () => {
  await walkTo(await startWalk(), 1500, 210);
  await pressButton('Hide panel and continue');
  expect(screen.getByText('The sun set at 15:13')).toBeOnTheScreen();
});

test.each(['sheet', 'banner'])(
  'the %s keeps the route on the map when the pass ends',
  async (view) => {
    const app = await startWalk();
    if (view === 'banner') await pressButton('Hide panel and continue');
    await endPass(app);
    expect(screen.getByText('Following is paused')).toBeOnTheScreen();
    expect(app.services.map.getFeatures('routes')).toHaveLength(1);
  },
);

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
