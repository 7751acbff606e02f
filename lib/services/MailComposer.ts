export interface MailDraft {
  subject: string;
  body: string;
}

/** Android does not report whether a message was sent, so `opened` is the only success. */
export type MailResult = 'opened' | 'no_mail_app' | 'no_address';

export interface MailComposer {
  /** Opens a draft to the configured feedback address. Rejects if the composer fails to open. */
  composeFeedback(draft: MailDraft): Promise<MailResult>;
}
