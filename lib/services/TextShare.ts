/** `unconfirmed` means that the share sheet opened and the system does not report the outcome. */
export type TextShareResult = 'shared' | 'dismissed' | 'unconfirmed';

export interface TextShare {
  /** Opens the system share sheet with `message`. Rejects if the sheet cannot open. */
  shareText(content: { title: string; message: string }): Promise<TextShareResult>;
}
