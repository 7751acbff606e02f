import { defineStore } from '@/lib/stores/defineStore';

import { createRecordStorage, getStorageKey } from './createRecordStorage';
import { encodeRecord } from './recordCodec';
import type { ReadProblem, RecordType, WriteProblem } from './types';

interface Write {
  type: RecordType<unknown>;
  storageKey: string;
  /** Null removes the record. */
  rawValue: string | null;
}

/** No action rejects. A write resolves to false if it did not reach the storage. */
interface StorageQueueState {
  /** The problem of the latest read of each record type, by `RecordType.key`. */
  readProblems: Record<string, ReadProblem | undefined>;
  /** A new object for each failed write, so that a repeated problem is reported again. */
  lastWriteFailure: { problem: WriteProblem } | null;
  /** The number of writes that wait for `retryFailedWrites`. */
  failedWriteCount: number;
  readRecords<Value>(type: RecordType<Value>): Promise<Value[]>;
  writeRecord<Value>(type: RecordType<Value>, value: Value, id?: string): Promise<boolean>;
  removeRecord(type: RecordType<unknown>, id: string): Promise<boolean>;
  /** Repeats the latest failed write of each record. Resolves to null if all of them succeed. */
  retryFailedWrites(): Promise<WriteProblem | null>;
}

/** Runs storage operations one at a time in call order, and publishes their problems. */
export const storageQueueStore = defineStore<StorageQueueState>((set, get, services) => {
  const recordStorage = createRecordStorage(services.storage);
  const failedWrites = new Map<string, Write>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result;
    return result;
  }

  async function runWrite(write: Write): Promise<WriteProblem | null> {
    const problem = await recordStorage.writeRecord(write.type, write.storageKey, write.rawValue);
    if (problem === 'write_failed') failedWrites.set(write.storageKey, write);
    else failedWrites.delete(write.storageKey);
    set({ failedWriteCount: failedWrites.size });
    return problem;
  }

  async function enqueueWrite(write: Write): Promise<boolean> {
    const problem = await enqueueOperation(() => runWrite(write));
    if (problem) set({ lastWriteFailure: { problem } });
    return problem === null;
  }

  return {
    readProblems: {},
    lastWriteFailure: null,
    failedWriteCount: 0,

    async readRecords(type) {
      const { values, problem } = await enqueueOperation(() => recordStorage.readRecords(type));
      set({ readProblems: { ...get().readProblems, [type.key]: problem } });
      return values;
    },

    async writeRecord(type, value, id) {
      const rawValue = encodeRecord(type.schema, value);
      if (rawValue) return enqueueWrite({ type, storageKey: getStorageKey(type, id), rawValue });
      set({ lastWriteFailure: { problem: 'invalid_record' } });
      return false;
    },

    removeRecord: (type, id) =>
      enqueueWrite({ type, storageKey: getStorageKey(type, id), rawValue: null }),

    retryFailedWrites: () =>
      enqueueOperation(async () => {
        let lastProblem: WriteProblem | null = null;
        for (const write of [...failedWrites.values()]) {
          const problem = await runWrite(write);
          // A repeated failure has been reported already, but a refusal ends the retries.
          if (problem && problem !== 'write_failed') set({ lastWriteFailure: { problem } });
          lastProblem = problem ?? lastProblem;
        }
        return lastProblem;
      }),
  };
});
