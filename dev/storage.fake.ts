import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, StorageEntry } from '@/lib/services/KeyValueStorage';

export interface FakeStorageControls {
  isReadFailing: boolean;
  isWriteFailing: boolean;
  /** A read that includes one of these keys rejects, as AsyncStorage does for a damaged row. */
  damagedKeys: string[];
  /** The time that each call takes. A write takes effect when it ends. */
  delayMs: number;
}

export interface FakeStorage extends KeyValueStorage {
  controls: StoreApi<FakeStorageControls>;
  /** The raw stored values, for seeding and inspection. */
  items: Map<string, string>;
}

/** With `backingStorage`, such as AsyncStorage in the preview, `items` stays empty. */
export function createFakeStorage(backingStorage?: KeyValueStorage): FakeStorage {
  const items = new Map<string, string>();
  const storage = backingStorage ?? createMemoryStorage(items);
  const controls = createStore<FakeStorageControls>(() => ({
    isReadFailing: false,
    isWriteFailing: false,
    damagedKeys: [],
    delayMs: 0,
  }));

  async function simulateCall<Result>(
    failureFlag: 'isReadFailing' | 'isWriteFailing',
    call: () => Promise<Result>,
  ): Promise<Result> {
    const { delayMs, [failureFlag]: isFailing } = controls.getState();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isFailing) throw new Error(`Storage call rejected because ${failureFlag} is true`);
    return call();
  }

  async function getItems(keys: readonly string[]): Promise<readonly StorageEntry[]> {
    const damagedKey = controls.getState().damagedKeys.find((key) => keys.includes(key));
    if (damagedKey) throw new Error(`getItems rejected because damagedKeys has "${damagedKey}"`);
    return storage.getItems(keys);
  }

  return {
    controls,
    items,
    getAllKeys: () => simulateCall('isReadFailing', () => storage.getAllKeys()),
    getItems: (keys) => simulateCall('isReadFailing', () => getItems(keys)),
    setItem: (key, value) => simulateCall('isWriteFailing', () => storage.setItem(key, value)),
    removeItem: (key) => simulateCall('isWriteFailing', () => storage.removeItem(key)),
  };
}

function createMemoryStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: async () => [...items.keys()],
    getItems: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
