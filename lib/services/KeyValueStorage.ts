export type StorageEntry = readonly [key: string, value: string | null];

/** Durable string storage. Every call rejects on failure. Only `lib/persistence` uses it. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns one entry per key; `value` is null for a key that does not exist. */
  getItems(keys: readonly string[]): Promise<readonly StorageEntry[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
