import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { FAKE_DOWNLOAD_DURATION_MS } from '@/dev/offlinePacks.fake';
import { pressButton, pressControl } from '@/dev/testing/appActions';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import type { FakeTilesState } from '@/dev/tiles.fake';
import { STALL_TIMEOUT_MS } from '@/lib/offline/downloadPack';
import { FIRST_RETRY_DELAY_MS, MAX_PROBE_DELAY_MS } from '@/lib/tiles/getProbeDelayMs';
import { TILE_REQUEST_TIMEOUT_MS } from '@/lib/tiles/runTileRequests';

const BANNER = 'Map background needs internet';
const DOWNLOAD = 'Download: Topo and street';
const TILE_URL = 'https://tiles.example.org/v1/{z}/{x}/{y}';

function setWarningsHeight(height: number): void {
  fireEvent(screen.getByTestId('map-warnings'), 'layout', { nativeEvent: { layout: { height } } });
}

/** The provider tiles that the map draws, each as its source type and URL template. */
function getTileSources({ services }: { services: FakeServices }): string[] {
  const { sources } = services.map.controls.getState().props!;
  const descriptions = sources.flatMap((source) =>
    'tileUrls' in source ? [`${source.type} ${source.tileUrls[0]}`] : [],
  );
  return [...new Set(descriptions)];
}

function renderWithTiles(
  availability: FakeTilesState['availability'],
  options: Parameters<typeof renderApp>[0] = {},
) {
  const services = createFakeServices();
  services.tiles.controls.setState({ availability, tileUrl: TILE_URL });
  return renderApp({ services, isOnline: true, ...options });
}

function renderOfflineArea() {
  return renderWithTiles('available', { url: '/offline-area', hasPass: true });
}

async function renderWithReadyArea() {
  const app = await renderOfflineArea();
  await pressButton(DOWNLOAD);
  await advanceTime(FAKE_DOWNLOAD_DURATION_MS);
  return app;
}

describe('tiles', () => {
  test('a working provider is drawn without the banner', async () => {
    const app = await renderWithTiles('available');
    expect(getTileSources(app)).toEqual([`vector ${TILE_URL}`]);
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test('a network that claims to be up but serves nothing gives the built-in map and the banner', async () => {
    const app = await renderWithTiles('unresponsive');
    await advanceTime(TILE_REQUEST_TIMEOUT_MS);
    expect(getTileSources(app)).toEqual([]);
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test('tiles return by themselves', async () => {
    const app = await renderWithTiles('tiles_fail');
    app.services.tiles.controls.setState({ availability: 'available' });
    await advanceTime(FIRST_RETRY_DELAY_MS);
    expect(getTileSources(app)).toHaveLength(1);
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test('nothing is requested offline', async () => {
    const { services } = await renderWithTiles('available', { isOnline: false });
    await advanceTime(MAX_PROBE_DELAY_MS);
    expect(services.tiles.controls.getState().requestedUrls).toEqual([]);
  });

  test('nothing is requested in the background', async () => {
    const { services } = await renderWithTiles('unreachable');
    act(() => services.appState.controls.setState({ isForeground: false }));
    services.tiles.controls.setState({ requestedUrls: [] });
    await advanceTime(MAX_PROBE_DELAY_MS);
    expect(services.tiles.controls.getState().requestedUrls).toEqual([]);
  });

  test('the banner collapses to a chip that opens it again', async () => {
    await renderApp();
    await pressButton('Dismiss');
    expect(screen.queryByText(BANNER)).toBeNull();
    await pressButton('Built-in map');
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test('the banner is hidden while another banner has a height, and returns after it', async () => {
    await renderApp();
    setWarningsHeight(64);
    expect(screen.queryByText(BANNER)).toBeNull();
    setWarningsHeight(0);
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test('the chosen style is drawn, also after a restart', async () => {
    const app = await renderWithTiles('available');
    await pressButton('Map layers');
    await pressControl('Satellite', 'radio');
    expect(getTileSources(await app.restart())).toEqual([`raster ${TILE_URL}`]);
  });
});

describe('offline area', () => {
  test('without the pass, the row opens Pass', async () => {
    const app = await renderApp();
    await pressButton('Map layers');
    await pressButton(/^Download offline map area/);
    expect(app.getPathname()).toBe('/pass');
  });

  test('offline, the download is disabled and says why', async () => {
    await renderApp({ url: '/offline-area', hasPass: true });
    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: DOWNLOAD })).toBeDisabled();
  });

  test('offline with every area ready, nothing asks for internet', async () => {
    const { services } = await renderWithReadyArea();
    await pressButton('Download: Satellite');
    await advanceTime(FAKE_DOWNLOAD_DURATION_MS);
    act(() => services.network.controls.setState({ isOnline: false }));
    await advanceTime();
    expect(screen.getAllByText('Ready offline')).toHaveLength(2);
    expect(screen.queryByText('Needs internet')).toBeNull();
  });

  test('space that ran out after the screen opened is reported', async () => {
    const { services } = await renderOfflineArea();
    services.offlinePacks.controls.setState({ freeBytes: 299_999_999 });
    await pressButton(DOWNLOAD);
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByText('299 MB free on this phone')).toBeOnTheScreen();
  });

  test('a download shows its progress and size', async () => {
    await renderOfflineArea();
    await pressButton(DOWNLOAD);
    await advanceTime(FAKE_DOWNLOAD_DURATION_MS / 2);
    expect(screen.getByText(/^50% · 6 MB/)).toBeOnTheScreen();
  });

  test('a cancelled download can be started again', async () => {
    await renderOfflineArea();
    await pressButton(DOWNLOAD);
    await pressButton('Cancel download');
    expect(screen.getByRole('button', { name: DOWNLOAD })).toBeEnabled();
  });

  test('field case: a stalled download fails, and Retry completes it', async () => {
    const { services } = await renderOfflineArea();
    services.offlinePacks.controls.setState({ fault: 'stall' });
    await pressButton(DOWNLOAD);
    await advanceTime(FAKE_DOWNLOAD_DURATION_MS + STALL_TIMEOUT_MS);
    services.offlinePacks.controls.setState({ fault: 'none' });
    await pressButton('Retry: Topo and street');
    await advanceTime(FAKE_DOWNLOAD_DURATION_MS);
    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  });

  test('a ready area is drawn offline, from the URLs of its download, without the banner', async () => {
    const app = await renderWithReadyArea();
    app.services.tiles.controls.setState({ tileUrl: TILE_URL.replace('v1', 'v2') });
    const relaunched = await app.restart();
    act(() => app.services.network.controls.setState({ isOnline: false }));
    await advanceTime();
    expect(getTileSources(relaunched)).toEqual([`vector ${TILE_URL}`]);
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test("one provider's area does not cover the other's style", async () => {
    const app = await renderWithReadyArea();
    act(() => app.services.network.controls.setState({ isOnline: false }));
    await advanceTime();
    const relaunched = await app.restart();
    await pressButton('Map layers');
    await pressControl('Satellite', 'radio');
    expect(getTileSources(relaunched)).toEqual([]);
  });

  test('an area is deleted only after confirmation', async () => {
    const { services } = await renderWithReadyArea();
    await pressButton('Delete: Topo and street');
    expect(services.offlinePacks.controls.getState().packs).toHaveLength(1);
    await pressButton('Delete');
    expect(services.offlinePacks.controls.getState().packs).toEqual([]);
    expect(screen.getByRole('button', { name: DOWNLOAD })).toBeEnabled();
  });
});
