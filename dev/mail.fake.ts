import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MailComposer, MailDraft, MailResult } from '@/lib/services/MailComposer';

export interface FakeMailControls {
  /** How the next request ends. `failure` rejects. */
  result: MailResult | 'failure';
  /** The draft of each composer that opened, oldest first. */
  drafts: MailDraft[];
}

export interface FakeMail extends MailComposer {
  controls: StoreApi<FakeMailControls>;
}

export function createFakeMail(): FakeMail {
  const controls = createStore<FakeMailControls>(() => ({ result: 'opened', drafts: [] }));

  return {
    controls,
    async composeFeedback(draft) {
      const { result, drafts } = controls.getState();
      if (result === 'failure') {
        throw new Error('composeFeedback rejected because result is "failure"');
      }
      if (result === 'opened') controls.setState({ drafts: [...drafts, draft] });
      return result;
    },
  };
}
