import type { ImportedTrack } from '@/lib/gpx/importedTrack';
import { MAX_STORED_CHARACTER_COUNT } from '@/lib/gpx/limits';
import { getStoredCharacterCount, storedImportedTracks } from '@/lib/gpx/storedImportedTracks';
import { createRecordEditor, type RecordEditor } from '@/lib/saved/createRecordEditor';

import { defineStore } from './defineStore';

interface ImportedTrackState {
  /** The saved imports, in no defined order. */
  tracks: ImportedTrack[];
  /** The latest import, until it is saved. */
  draft: ImportedTrack | null;
  trackEditor: RecordEditor<ImportedTrack>;
  hydrateStore(): Promise<void>;
  setDraft(draft: ImportedTrack): void;
  /** Resolves to false, and keeps the draft, if the saved imports leave no room for it. */
  saveDraft(): Promise<boolean>;
}

export const importedTrackStore = defineStore<ImportedTrackState>((set, get, services) => ({
  tracks: [],
  draft: null,

  trackEditor: createRecordEditor({
    services,
    collection: storedImportedTracks,
    getId: (track) => track.id,
    getName: (track) => track.name,
    getRecords: () => get().tracks,
    setRecords: (tracks) => set({ tracks }),
  }),

  hydrateStore: () => get().trackEditor.hydrateRecords(),
  setDraft: (draft) => set({ draft }),

  async saveDraft() {
    const { draft, trackEditor } = get();
    if (!draft) return true;
    await trackEditor.hydrateRecords();
    const characterCount = getStoredCharacterCount([...get().tracks, draft]);
    if (characterCount > MAX_STORED_CHARACTER_COUNT) return false;
    await trackEditor.addRecord(draft);
    set({ draft: null });
    return true;
  },
}));
