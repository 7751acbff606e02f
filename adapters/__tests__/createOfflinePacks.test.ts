import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';

import type { PackRequest } from '@/lib/services/OfflinePacks';
import { TILE_USER_AGENT } from '@/lib/tiles/tileProviders';

import { createOfflinePacks } from '../createOfflinePacks';

jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: {
    createPack: jest.fn(),
    getPacks: jest.fn(),
    deletePack: jest.fn(),
    removeListener: jest.fn(),
    clearAmbientCache: jest.fn(),
  },
  TransformRequestManager: { addHeader: jest.fn() },
}));
jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 123 } }));

const manager = jest.mocked(OfflineManager);

const REQUEST: PackRequest = {
  name: 'vector',
  styleUrl: 'https://tiles.example.org/style.json',
  bounds: [24, 60, 25, 61],
  minZoom: 8,
  maxZoom: 14,
};

const STATUS: OfflinePackStatus = {
  id: 'pack-1',
  state: 'active',
  percentage: 25,
  completedResourceCount: 10,
  completedResourceSize: 5000,
  completedTileCount: 7,
  completedTileSize: 3000,
  requiredResourceCount: 40,
};

function createNativePack(id: string, name: string): OfflinePack {
  return {
    id,
    metadata: { name },
    bounds: REQUEST.bounds,
    status: async () => STATUS,
    pause: jest.fn(),
    resume: jest.fn(),
  };
}

beforeEach(() => jest.resetAllMocks());

test('getFreeBytes returns the available disk space', async () => {
  expect(await createOfflinePacks().getFreeBytes()).toBe(123);
});

test('createPack passes the region with an explicit maxZoom', async () => {
  await createOfflinePacks().createPack(REQUEST, jest.fn());
  expect(manager.createPack.mock.calls[0][0]).toEqual({
    mapStyle: REQUEST.styleUrl,
    bounds: REQUEST.bounds,
    minZoom: 8,
    maxZoom: 14,
    metadata: { name: 'vector' },
  });
});

test("createPack sets the app's User-Agent", async () => {
  await createOfflinePacks().createPack(REQUEST, jest.fn());
  expect(TransformRequestManager.addHeader).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'User-Agent', value: TILE_USER_AGENT }),
  );
});

test.each<[Partial<OfflinePackStatus>, object]>([
  [{}, { fraction: 0.25, bytes: 5000, tileCount: 7, isComplete: false }],
  [
    { state: 'complete', completedResourceCount: 40 },
    { fraction: 1, isComplete: true },
  ],
  [{ state: 'inactive', percentage: 100 }, { isComplete: false }],
  [{ percentage: NaN, completedResourceCount: 0, requiredResourceCount: 0 }, { fraction: 0 }],
])('the native status %j is reported as %j', async (overrides, expected) => {
  const onProgress = jest.fn();
  await createOfflinePacks().createPack(REQUEST, onProgress);
  manager.createPack.mock.calls[0][1](createNativePack('pack-1', 'vector'), {
    ...STATUS,
    ...overrides,
  });
  expect(onProgress).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test('listPacks returns the name and tile count of each pack', async () => {
  manager.getPacks.mockResolvedValue([createNativePack('pack-1', 'vector')]);
  expect(await createOfflinePacks().listPacks()).toEqual([{ name: 'vector', tileCount: 7 }]);
});

test('deletePack deletes every pack with the name and no other', async () => {
  manager.getPacks.mockResolvedValue([
    createNativePack('pack-1', 'vector'),
    createNativePack('pack-2', 'satellite'),
    createNativePack('pack-3', 'vector'),
  ]);
  await createOfflinePacks().deletePack('vector');
  expect(manager.deletePack.mock.calls).toEqual([['pack-1'], ['pack-3']]);
});

test('deletePack clears the ambient cache even when no pack exists', async () => {
  manager.getPacks.mockResolvedValue([]);
  await createOfflinePacks().deletePack('vector');
  expect(manager.clearAmbientCache).toHaveBeenCalledTimes(1);
});
