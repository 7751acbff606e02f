import { createFakeDocuments, type FakeDocuments } from '@/dev/documents.fake';
import type { PickedDocument, TextDocument } from '@/lib/services/DocumentService';

function openFileDialog(): Promise<PickedDocument | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
        deleteCopy: () => input.remove(),
      });
    });
    input.click();
  });
}

function downloadDocument({ fileName, mimeType, text }: TextDocument): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The fake, with the browser's file dialog as its picker and a download as its share sheet. */
export function createPreviewDocuments(): FakeDocuments {
  const fake = createFakeDocuments();
  return {
    controls: fake.controls,
    pickDocument: () =>
      fake.controls.getState().nextFile ? fake.pickDocument() : openFileDialog(),
    async shareDocument(textDocument) {
      await fake.shareDocument(textDocument);
      downloadDocument(textDocument);
    },
  };
}
