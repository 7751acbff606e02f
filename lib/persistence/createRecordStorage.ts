import type { KeyValueStorage, StorageEntry } from '@/lib/services/KeyValueStorage';

import { decodeRecord } from './recordCodec';
import type { ReadProblem, RecordType, WriteProblem } from './types';

const KEY_PREFIX = 'kaarna/';
const BACKUP_KEY_PREFIX = 'kaarna-unreadable/';

/** Decoding one batch fits in a frame, and AsyncStorage's `multiGet` is quadratic in its keys. */
const READ_BATCH_SIZE = 100;

export interface ReadResult<Value> {
  values: Value[];
  problem?: ReadProblem;
}

/** Reads and writes records without replacing unread data. Calls must not overlap. */
export interface RecordStorage {
  /** Reads the single value or the whole collection of `type`. */
  readRecords<Value>(type: RecordType<Value>): Promise<ReadResult<Value>>;
  /** A null `rawValue` removes the record. Resolves to null on success. */
  writeRecord(
    type: RecordType<unknown>,
    storageKey: string,
    rawValue: string | null,
  ): Promise<WriteProblem | null>;
}

export function getStorageKey(type: RecordType<unknown>, id?: string): string {
  return id === undefined ? `${KEY_PREFIX}${type.key}` : `${KEY_PREFIX}${type.key}/${id}`;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  /** The storage keys whose content this launch has decoded or written. */
  const knownKeys = new Set<string>();
  /** The record types whose latest read was rejected in whole or in part. */
  const unloadedTypes = new Set<string>();

  async function listKeys(type: RecordType<unknown>): Promise<string[]> {
    const valueKey = getStorageKey(type);
    const collectionPrefix = getStorageKey(type, '');
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key === valueKey || key.startsWith(collectionPrefix));
  }

  /** Backs up an unreadable value, or returns the reason why `storageKey` must stay as it is. */
  async function protectStoredValue(
    type: RecordType<unknown>,
    storageKey: string,
  ): Promise<WriteProblem | null> {
    const [[, rawValue]] = await storage.getItems([storageKey]);
    if (!rawValue) return null;
    const { status } = decodeRecord(type.schema, rawValue);
    if (status === 'newer_version') return status;
    if (status === 'ok') return unloadedTypes.has(type.key) ? 'read_failed' : null;
    await storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}/${storageKey}`, rawValue);
    return null;
  }

  /** One damaged row rejects its whole batch, so a rejected batch is read again key by key. */
  async function readEntries(keys: string[]): Promise<readonly StorageEntry[]> {
    try {
      return await storage.getItems(keys);
    } catch {
      const entries: StorageEntry[] = [];
      if (keys.length > 1) for (const key of keys) entries.push(...(await readEntries([key])));
      return entries;
    }
  }

  return {
    async readRecords<Value>(type: RecordType<Value>) {
      const keys = await listKeys(type).catch(() => null);
      const result: ReadResult<Value> = { values: [] };
      let readCount = 0;
      for (let index = 0; keys && index < keys.length; index += READ_BATCH_SIZE) {
        const entries = await readEntries(keys.slice(index, index + READ_BATCH_SIZE));
        readCount += entries.length;
        for (const [storageKey, rawValue] of entries) {
          const decoded = decodeRecord(type.schema, rawValue ?? '');
          if (decoded.status === 'ok') {
            result.values.push(decoded.value);
            knownKeys.add(storageKey);
          } else {
            result.problem = decoded.status;
          }
        }
      }
      if (readCount === keys?.length) {
        unloadedTypes.delete(type.key);
        return result;
      }
      unloadedTypes.add(type.key);
      return { ...result, problem: 'read_failed' };
    },

    async writeRecord(type, storageKey, rawValue) {
      try {
        const refusal = knownKeys.has(storageKey)
          ? null
          : await protectStoredValue(type, storageKey);
        if (refusal) return refusal;
        if (rawValue === null) await storage.removeItem(storageKey);
        else await storage.setItem(storageKey, rawValue);
        knownKeys.add(storageKey);
        return null;
      } catch {
        return 'write_failed';
      }
    },
  };
}
