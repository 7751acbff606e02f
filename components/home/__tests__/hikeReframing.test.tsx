import { fireEvent, screen } from '@testing-library/react-native';

import { REFRAME_WINDOW_MS } from '@/components/map/useCameraMove';
import { applyChange, pressButton } from '@/dev/testing/appActions';
import { startWalk } from '@/dev/testing/followActions';
import { openTimeToHere, renderHike } from '@/dev/testing/hikeActions';
import { advanceTime, type App } from '@/dev/testing/renderApp';
import { PARK_CENTER } from '@/lib/map/parkBounds';
import { mapStore } from '@/lib/stores/mapStore';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));

const TOP_BAR_HEIGHT = 240;

function getMapState({ services }: App) {
  return mapStore.getStore(services).getState();
}

function getTopPadding({ services }: App) {
  return services.map.controls.getState().cameraMoves.at(-1).padding.top;
}

/** Stands in for a sheet's framing, which waits for layout events that Jest does not send. */
async function frameTarget(app: App) {
  await applyChange(() => getMapState(app).moveCamera({ type: 'center', center: PARK_CENTER }));
  await advanceTime(REFRAME_WINDOW_MS);
}

async function showTimeToHere() {
  const app = await renderHike();
  await openTimeToHere(app);
  await frameTarget(app);
  return app;
}

function growTopBar() {
  fireEvent(screen.getByTestId('map-top-bar'), 'layout', {
    nativeEvent: { layout: { height: TOP_BAR_HEIGHT } },
  });
}

async function minimizeSheet() {
  await pressButton('Hide panel and continue');
  growTopBar();
}

test('minimising Time to here frames its target below the banner', async () => {
  const app = await showTimeToHere();
  await minimizeSheet();
  expect(getTopPadding(app)).toBe(TOP_BAR_HEIGHT);
});

test('minimising Follow frames its target below the banner', async () => {
  const app = await startWalk();
  await frameTarget(app);
  await minimizeSheet();
  expect(getTopPadding(app)).toBe(TOP_BAR_HEIGHT);
});

test('a later warning frames the target below it', async () => {
  const app = await showTimeToHere();
  growTopBar();
  expect(getTopPadding(app)).toBe(TOP_BAR_HEIGHT);
});

test('minimising keeps a map that the hiker panned', async () => {
  const app = await showTimeToHere();
  await applyChange(() => app.services.map.startGesture());
  await minimizeSheet();
  expect(getTopPadding(app)).toBe(0);
});

test('minimising keeps tracking the location', async () => {
  const app = await startWalk();
  await minimizeSheet();
  expect(getMapState(app).isTrackingLocation).toBe(true);
});

test('ending the hike leaves the camera where it is', async () => {
  const app = await showTimeToHere();
  await pressButton('End time to here');
  growTopBar();
  expect(getTopPadding(app)).toBe(0);
});
