import { createFakeBilling } from '@/dev/billing.fake';
import {
  createFakeOfflinePacks,
  FAKE_DOWNLOAD_DURATION_MS,
  type FakeOfflinePacksState,
} from '@/dev/offlinePacks.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import { grantPass } from '@/dev/testing/grantPass';
import { createFakeTiles, EMPTY_TILE_URL } from '@/dev/tiles.fake';
import { STALL_TIMEOUT_MS } from '@/lib/offline/downloadPack';
import type { Services } from '@/lib/services/Services';

import { deviceStore } from '../deviceStore';
import { entitlementStore } from '../entitlementStore';
import { offlineAreaStore } from '../offlineAreaStore';

function createFakes() {
  return {
    billing: createFakeBilling(),
    offlinePacks: createFakeOfflinePacks(),
    storage: createFakeStorage(),
    tiles: createFakeTiles(),
  };
}

type TestServices = ReturnType<typeof createFakes> & Services;

/** Launches the stores, online, on fakes that keep their state. */
async function launchStores(fakes: TestServices) {
  jest.clearAllTimers();
  const services = { ...fakes };
  const { getState } = offlineAreaStore.getStore(services);
  deviceStore.getStore(services).setState({ isOnline: true });
  await entitlementStore.getStore(services).getState().hydrateStore();
  await getState().hydrateStore();
  return {
    services,
    getState,
    getPacks: services.offlinePacks.controls.getState,
    async downloadTopo(durationMs = FAKE_DOWNLOAD_DURATION_MS): Promise<void> {
      void getState().startDownload('topo');
      await jest.advanceTimersByTimeAsync(durationMs);
    },
  };
}

async function setUpStores(packsState: Partial<FakeOfflinePacksState> = {}) {
  const fakes = createFakes() as TestServices;
  fakes.tiles.controls.setState({ availability: 'available' });
  fakes.offlinePacks.controls.setState(packsState);
  await grantPass(fakes);
  return launchStores(fakes);
}

beforeEach(() => void jest.useFakeTimers());

test('a finished download is ready after a restart, with its size and tile URLs', async () => {
  const { services, downloadTopo } = await setUpStores();
  await downloadTopo();
  const { getState } = await launchStores(services);
  expect(getState().areas.vector).toMatchObject({
    status: 'ready',
    style: 'topo',
    bytes: 12_000_000,
    source: { tileUrls: [EMPTY_TILE_URL] },
  });
});

test.each([
  [299_999_999, 0],
  [300_000_000, 1],
])('with freeBytes=%d, %d downloads start', async (freeBytes, expectedCount) => {
  const { downloadTopo, getPacks } = await setUpStores({ freeBytes });
  await downloadTopo();
  expect(getPacks().requests).toHaveLength(expectedCount);
});

test('no download starts without the pass', async () => {
  const { services, downloadTopo, getPacks } = await setUpStores();
  await entitlementStore.getStore(services).getState().revokePurchase();
  await downloadTopo();
  expect(getPacks().requests).toEqual([]);
});

test('no download starts offline', async () => {
  const { services, downloadTopo, getPacks } = await setUpStores();
  deviceStore.getStore(services).setState({ isOnline: false });
  await downloadTopo();
  expect(getPacks().requests).toEqual([]);
});

test('a double tap downloads once', async () => {
  const { downloadTopo, getState, getPacks } = await setUpStores();
  void getState().startDownload('topo');
  await downloadTopo();
  expect(getPacks().requests).toHaveLength(1);
});

test.each([
  ['stall', 'stalled'],
  ['empty', 'unreachable'],
  ['refuse', 'unreachable'],
  ['oversize', 'too_large'],
] as const)(
  'field case: the fault "%s" fails as "%s" and leaves no pack',
  async (fault, failure) => {
    const { downloadTopo, getState, getPacks } = await setUpStores({ fault });
    await downloadTopo(FAKE_DOWNLOAD_DURATION_MS + STALL_TIMEOUT_MS);
    expect(getState().areas.vector).toMatchObject({ status: 'failed', failure, source: null });
    expect(getPacks().packs).toEqual([]);
  },
);

test('field case: a restart during the download fails it and deletes the partial pack', async () => {
  const { services, downloadTopo } = await setUpStores();
  await downloadTopo(FAKE_DOWNLOAD_DURATION_MS / 2);
  const { getState, getPacks } = await launchStores(services);
  expect(getState().areas.vector).toMatchObject({ status: 'failed', failure: 'interrupted' });
  expect(getPacks().packs).toEqual([]);
});

test('field case: a ready area whose pack is gone fails at launch', async () => {
  const { services, downloadTopo } = await setUpStores();
  await downloadTopo();
  services.offlinePacks.controls.setState({ packs: [] });
  const { getState } = await launchStores(services);
  expect(getState().areas.vector).toMatchObject({ status: 'failed', failure: 'missing' });
});

test('a ready area stays ready when the packs cannot be listed', async () => {
  const { services, downloadTopo } = await setUpStores();
  await downloadTopo();
  services.offlinePacks.listPacks = () => Promise.reject(new Error('database is locked'));
  const { getState } = await launchStores(services);
  expect(getState().areas.vector?.status).toBe('ready');
});

test('time spent suspended is not a stall', async () => {
  const { downloadTopo, getState } = await setUpStores({ fault: 'stall' });
  await downloadTopo();
  jest.setSystemTime(Date.now() + 10 * STALL_TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS / 2);
  expect(getState().areas.vector?.status).toBe('downloading');
});

test('cancelling leaves no record and no pack', async () => {
  const { services, downloadTopo, getState } = await setUpStores();
  await downloadTopo(FAKE_DOWNLOAD_DURATION_MS / 2);
  getState().cancelDownload();
  await jest.advanceTimersByTimeAsync(FAKE_DOWNLOAD_DURATION_MS);
  const relaunched = await launchStores(services);
  expect(relaunched.getState().areas).toEqual({});
  expect(relaunched.getPacks().packs).toEqual([]);
});

test('an area stays when its pack cannot be deleted', async () => {
  const { services, downloadTopo, getState } = await setUpStores();
  await downloadTopo();
  services.offlinePacks.deletePack = () => Promise.reject(new Error('database is locked'));
  expect(await getState().deleteArea('vector')).toBe(false);
  expect(getState().areas.vector?.status).toBe('ready');
});

test('field case: a deletion that fails after removing the pack leaves no ready area', async () => {
  const { services, downloadTopo, getState } = await setUpStores();
  await downloadTopo();
  services.offlinePacks.deletePack = async () => {
    services.offlinePacks.controls.setState({ packs: [] });
    throw new Error('clearAmbientCache failed');
  };
  await getState().deleteArea('vector');
  expect(getState().areas.vector).toMatchObject({ status: 'failed', failure: 'missing' });
});
