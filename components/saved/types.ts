export interface SaveToggle {
  isSaved: boolean;
  /** Saves the record, or deletes it with an undo toast if it is saved. */
  toggleSaved(): Promise<void>;
}
