import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentService, TextDocument } from '@/lib/services/DocumentService';

export interface FakeDocumentsState {
  /** The file that the picker returns, or null to cancel. A null `text` fails to read. */
  nextFile: { name: string; text: string | null; sizeBytes?: number } | null;
  shouldFailSharing: boolean;
  sharedDocuments: TextDocument[];
  readCount: number;
  deletedCopyCount: number;
}

export interface FakeDocuments extends DocumentService {
  controls: StoreApi<FakeDocumentsState>;
}

export function createFakeDocuments(): FakeDocuments {
  const controls = createStore<FakeDocumentsState>(() => ({
    nextFile: null,
    shouldFailSharing: false,
    sharedDocuments: [],
    readCount: 0,
    deletedCopyCount: 0,
  }));

  return {
    controls,

    async pickDocument() {
      const { nextFile } = controls.getState();
      if (!nextFile) return null;
      const { name, text, sizeBytes } = nextFile;
      return {
        name,
        sizeBytes: sizeBytes ?? text?.length ?? 0,
        async readText() {
          controls.setState(({ readCount }) => ({ readCount: readCount + 1 }));
          if (text === null) throw new Error(`Reading "${name}" failed: nextFile.text is null`);
          return text;
        },
        deleteCopy: () =>
          controls.setState(({ deletedCopyCount }) => ({ deletedCopyCount: deletedCopyCount + 1 })),
      };
    },

    async shareDocument(document) {
      const { shouldFailSharing, sharedDocuments } = controls.getState();
      if (shouldFailSharing) throw new Error('shareDocument failed: shouldFailSharing is true');
      controls.setState({ sharedDocuments: [...sharedDocuments, document] });
    },
  };
}
