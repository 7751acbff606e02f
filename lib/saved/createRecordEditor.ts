import type { StoredCollection } from '@/lib/persistence/defineStoredCollection';
import type { Services } from '@/lib/services/Services';

import { findNameProblem, getUniqueName } from './savedName';

/** A deleted record stays in storage this long, so killing the app before then restores it. */
export const UNDO_TIMEOUT_MS = 5000;

interface RecordEditorOptions<Value> {
  services: Services;
  collection: StoredCollection<Value>;
  getId(record: Value): string;
  getName(record: Value): string;
  /** Returns true if both records save the same thing. Defaults to comparing their ids. */
  isDuplicate?(first: Value, second: Value): boolean;
  /** The accessors of the store field that holds the records. */
  getRecords(): readonly Value[];
  setRecords(records: Value[]): void;
}

/** The name rules, ordering and undo that every kind of saved record shares. */
export interface RecordEditor<Value> {
  collectionKey: string;
  /** Reads the collection once. The edits below wait for it. */
  hydrateRecords(): Promise<void>;
  /** Reads the collection again after a failed read, and adds the records that were missing. */
  reloadRecords(): Promise<void>;
  /** Resolves to the record under its unique name, or to an existing duplicate. */
  addRecord(record: Value): Promise<Value>;
  /** Ignores a `name` that `findNameProblem` rejects. */
  renameRecord(id: string, name: string): Promise<void>;
  /** Hides the record at once, and removes it from storage after `UNDO_TIMEOUT_MS`. */
  deleteRecord(id: string): void;
  undoDeletion(id: string): void;
}

export function createRecordEditor<Value extends { name?: string }>({
  services,
  collection,
  getId,
  getName,
  isDuplicate = (first, second) => getId(first) === getId(second),
  getRecords,
  setRecords,
}: RecordEditorOptions<Value>): RecordEditor<Value> {
  const pendingDeletions = new Map<string, { record: Value; cancel(): void }>();
  /** Memory is ahead of storage for these records, deleted ones included. */
  const editedIds = new Set<string>();
  let hydration: Promise<void> | undefined;

  function findRecord(id: string): Value | undefined {
    return getRecords().find((record) => getId(record) === id);
  }

  function getOtherRecords(id: string): Value[] {
    return getRecords().filter((record) => getId(record) !== id);
  }

  /** Adds or replaces `record`, in memory and in storage, under a name that no other has. */
  function putRecord(record: Value): Value {
    const id = getId(record);
    const otherRecords = getOtherRecords(id);
    const name = getUniqueName(getName(record), new Set(otherRecords.map(getName)));
    const namedRecord = name === getName(record) ? record : { ...record, name };
    pendingDeletions.get(id)?.cancel();
    pendingDeletions.delete(id);
    editedIds.add(id);
    setRecords([...otherRecords, namedRecord]);
    void collection.writeRecord(services, id, namedRecord);
    return namedRecord;
  }

  async function reloadRecords(): Promise<void> {
    const storedRecords = await collection.readRecords(services);
    const knownIds = new Set([...getRecords().map(getId), ...editedIds]);
    setRecords([
      ...storedRecords.filter((record) => !knownIds.has(getId(record))),
      ...getRecords(),
    ]);
    // A trail that was saved again while its record was not loaded must keep the stored name.
    const unnamedRecords = getRecords().filter(({ name }) => name === undefined);
    for (const record of unnamedRecords) {
      const storedRecord = storedRecords.find((other) => getId(other) === getId(record));
      if (storedRecord?.name !== undefined) putRecord(storedRecord);
    }
  }

  function hydrateRecords(): Promise<void> {
    return (hydration ??= reloadRecords());
  }

  return {
    collectionKey: collection.key,
    hydrateRecords,
    reloadRecords,

    async addRecord(record) {
      await hydrateRecords();
      const isMatch = (other: Value): boolean => isDuplicate(other, record);
      const deletedRecords = [...pendingDeletions.values()].map((deletion) => deletion.record);
      return getRecords().find(isMatch) ?? putRecord(deletedRecords.find(isMatch) ?? record);
    },

    async renameRecord(id, name) {
      await hydrateRecords();
      const record = findRecord(id);
      if (record && !findNameProblem(name)) putRecord({ ...record, name });
    },

    deleteRecord(id) {
      const record = findRecord(id);
      if (!record) return;
      const timer = setTimeout(() => {
        pendingDeletions.delete(id);
        void collection.removeRecord(services, id);
      }, UNDO_TIMEOUT_MS);
      pendingDeletions.set(id, { record, cancel: () => clearTimeout(timer) });
      editedIds.add(id);
      setRecords(getOtherRecords(id));
    },

    undoDeletion(id) {
      const deletion = pendingDeletions.get(id);
      if (deletion) putRecord(deletion.record);
    },
  };
}
