import { act, screen } from '@testing-library/react-native';

import { WakeLock } from '@/components/ui/WakeLock';
import { pressButton } from '@/dev/testing/appActions';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { mapStore } from '@/lib/stores/mapStore';

const { useReducedMotion } = jest.requireMock('react-native-reanimated');

async function startFlyover() {
  const { services } = await renderApp({ isOnline: true });
  await pressButton('Flyover');
  await pressButton(/^Haukankierros/);
  await advanceTime(2000);
  return { services, getMapState: () => mapStore.getStore(services).getState() };
}

afterEach(() => useReducedMotion.mockReturnValue(false));

test('offline, the button shows a tooltip and starts nothing', async () => {
  await renderApp();
  await pressButton('Flyover needs internet');
  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a trail')).toBeNull();
});

test('a tilted camera and the marker move along the chosen trail', async () => {
  const { getMapState } = await startFlyover();
  const firstCursor = getMapState().cursor;
  await advanceTime(1000);
  expect(getMapState().cursor).not.toEqual(firstCursor);
  expect(getMapState().cameraTarget.pitchDeg).toBeGreaterThan(45);
});

test('Pause stops the marker', async () => {
  const { getMapState } = await startFlyover();
  await pressButton('Pause');
  const pausedCursor = getMapState().cursor;
  await advanceTime(3000);
  expect(getMapState().cursor).toBe(pausedCursor);
});

test('losing the connection stops the flight and says why', async () => {
  const { services } = await startFlyover();
  act(() => services.network.controls.setState({ isOnline: false }));
  expect(screen.getByText('Flyover needs internet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();
});

test('the end of the flight offers to play it again', async () => {
  await startFlyover();
  await advanceTime(120_000);
  expect(screen.getByRole('button', { name: 'Play again' })).toBeEnabled();
});

test('Play again starts the flight, also after a press on the map', async () => {
  const { services, getMapState } = await startFlyover();
  await advanceTime(120_000);
  act(() => services.map.press(getMapState().cursor!));
  await pressButton('Play again');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the screen stays on only while the flight plays', async () => {
  await startFlyover();
  expect(screen.UNSAFE_queryByType(WakeLock)).not.toBeNull();
  await pressButton('Pause');
  expect(screen.UNSAFE_queryByType(WakeLock)).toBeNull();
});

test('closing levels the camera and removes the marker', async () => {
  const { getMapState } = await startFlyover();
  await pressButton('Close');
  expect(getMapState()).toMatchObject({
    cursor: null,
    cameraTarget: { pitchDeg: 0, bearingDeg: 0 },
  });
});

test('with reduced motion the camera cuts from one trail point to the next', async () => {
  useReducedMotion.mockReturnValue(true);
  const { getMapState } = await startFlyover();
  const firstCursor = getMapState().cursor;
  await pressButton('Go to the next place');
  expect(getMapState().cursor).not.toEqual(firstCursor);
  expect(getMapState().cameraTarget.durationMs).toBe(0);
});
