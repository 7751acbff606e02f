import type { Services } from '@/lib/services/Services';

import { storageQueueStore } from './storageQueueStore';
import type { RecordType } from './types';

/** A write and a removal resolve to false on failure, which `StorageMonitor` reports to the user. */
export interface StoredCollection<Value> {
  key: string;
  /** Resolves to every readable record, in no defined order. */
  readRecords(services: Services): Promise<Value[]>;
  writeRecord(services: Services, id: string, record: Value): Promise<boolean>;
  removeRecord(services: Services, id: string): Promise<boolean>;
}

/** Declares records that are stored one per key, so that a damaged one affects no other. */
export function defineStoredCollection<Value>(type: RecordType<Value>): StoredCollection<Value> {
  return {
    key: type.key,
    readRecords: (services) => storageQueueStore.getStore(services).getState().readRecords(type),
    writeRecord: (services, id, record) =>
      storageQueueStore.getStore(services).getState().writeRecord(type, record, id),
    removeRecord: (services, id) =>
      storageQueueStore.getStore(services).getState().removeRecord(type, id),
  };
}
