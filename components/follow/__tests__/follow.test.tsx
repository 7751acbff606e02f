import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { endPass, pressButton, setForeground } from '@/dev/testing/appActions';
import {
  TRAIL,
  startWalk,
  walkTo,
  leaveRoute,
  getPendingNotifications,
} from '@/dev/testing/followActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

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

test('the next POI is the first one ahead', async () => {
  await walkTo(await startWalk(), 2900, 50);
  expect(screen.getByText(/^Next: Mustalampi/)).toBeOnTheScreen();
});

test('the direction can be reversed', async () => {
  await startWalk();
  const direction = screen.getByText(/clockwise/i).props.children;
  await pressButton('Reverse direction');
  expect(screen.getByText(/clockwise/i).props.children).not.toBe(direction);
});

test('replacing the walk with another trail can be undone', async () => {
  const app = await startWalk();
  await app.openSheet({ type: 'trail', trailId: 'korpinkierros' });
  await pressButton('Follow');
  await pressButton('Undo');
  expect(screen.getByRole('heading', { name: 'Haukankierros' })).toBeOnTheScreen();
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
  await walkTo(app, TRAIL.lengthM, 35);
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  expect(getPendingNotifications(app)).toEqual([]);
});

test('the screen stays on only when asked', async () => {
  await startWalk();
  expect(useKeepAwake).not.toHaveBeenCalled();
  fireEvent(screen.getByRole('switch', { name: /Keep screen on/ }), 'valueChange', true);
  expect(useKeepAwake).toHaveBeenCalled();
});
