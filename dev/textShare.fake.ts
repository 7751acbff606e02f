import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextShare, TextShareResult } from '@/lib/services/TextShare';

export interface FakeTextShareControls {
  /** How the next share ends. `failure` rejects. */
  result: TextShareResult | 'failure';
  /** The message of each share sheet that opened, oldest first. */
  messages: string[];
}

export interface FakeTextShare extends TextShare {
  controls: StoreApi<FakeTextShareControls>;
}

export function createFakeTextShare(): FakeTextShare {
  const controls = createStore<FakeTextShareControls>(() => ({ result: 'shared', messages: [] }));

  return {
    controls,
    async shareText({ message }) {
      const { result, messages } = controls.getState();
      if (result === 'failure') throw new Error('shareText rejected because result is "failure"');
      controls.setState({ messages: [...messages, message] });
      return result;
    },
  };
}
