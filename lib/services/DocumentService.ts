/** A file that the user picked. Its content is not read until `readText` is called. */
export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the app's temporary copy of the file. */
  deleteCopy(): void;
}

export interface TextDocument {
  /** Must not contain a path separator. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system's file picker and its share sheet for files. */
export interface DocumentService {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareDocument(document: TextDocument): Promise<void>;
}
