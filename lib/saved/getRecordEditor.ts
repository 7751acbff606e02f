import type { Services } from '@/lib/services/Services';
import { importedTrackStore } from '@/lib/stores/importedTrackStore';
import { savedStore } from '@/lib/stores/savedStore';

import type { RecordEditor } from './createRecordEditor';
import type { SavedKind } from './savedEntries';

/** Returns the operations that do not depend on the record type of `kind`. */
export function getRecordEditor(
  services: Services,
  kind: SavedKind,
): Omit<RecordEditor<unknown>, 'addRecord'> {
  if (kind === 'track') return importedTrackStore.getStore(services).getState().trackEditor;
  return savedStore.getStore(services).getState()[`${kind}Editor`];
}
