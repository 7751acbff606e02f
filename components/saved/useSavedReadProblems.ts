import { storageQueueStore } from '@/lib/persistence/storageQueueStore';
import type { ReadProblem } from '@/lib/persistence/types';
import { getRecordEditor } from '@/lib/saved/getRecordEditor';
import { SAVED_KINDS } from '@/lib/saved/savedEntries';
import { useServices } from '@/lib/services/ServicesContext';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns the problems that kept saved records of any kind from loading. */
export function useSavedReadProblems(): (ReadProblem | undefined)[] {
  const services = useServices();
  const readProblems = useAppStore(storageQueueStore, (state) => state.readProblems);
  return SAVED_KINDS.map((kind) => readProblems[getRecordEditor(services, kind).collectionKey]);
}
