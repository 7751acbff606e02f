import type { Services } from '@/lib/services/Services';

import { storageQueueStore } from './storageQueueStore';
import type { RecordType } from './types';

export interface StoredValue<Value> {
  key: string;
  /** Resolves to the default value if nothing is stored or the stored value cannot be read. */
  readValue(services: Services): Promise<Value>;
  /** Resolves to false on failure, which `StorageMonitor` reports to the user. */
  writeValue(services: Services, value: Value): Promise<boolean>;
}

/** Declares a record that exists once, such as the settings. */
export function defineStoredValue<Value>({
  defaultValue,
  ...type
}: RecordType<Value> & { defaultValue: NoInfer<Value> }): StoredValue<Value> {
  return {
    key: type.key,
    async readValue(services) {
      const values = await storageQueueStore.getStore(services).getState().readRecords(type);
      return values.length > 0 ? values[0] : defaultValue;
    },
    writeValue: (services, value) =>
      storageQueueStore.getStore(services).getState().writeRecord(type, value),
  };
}
