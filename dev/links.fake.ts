import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LinkOpener } from '@/lib/services/LinkOpener';

interface FakeLinksState {
  shouldFail: boolean;
  openedUrls: string[];
  openedWebPages: string[];
  systemSettingsOpenCount: number;
}

export interface FakeLinks extends LinkOpener {
  controls: StoreApi<FakeLinksState>;
}

export function createFakeLinks(): FakeLinks {
  const controls = createStore<FakeLinksState>(() => ({
    shouldFail: false,
    openedUrls: [],
    openedWebPages: [],
    systemSettingsOpenCount: 0,
  }));

  async function recordCall(
    update: (state: FakeLinksState) => Partial<FakeLinksState>,
  ): Promise<void> {
    if (controls.getState().shouldFail) throw new Error('The fake link opener has shouldFail set.');
    controls.setState(update);
  }

  return {
    controls,
    openUrl: (url) => recordCall((state) => ({ openedUrls: [...state.openedUrls, url] })),
    openInAppBrowser: (url) =>
      recordCall((state) => ({ openedWebPages: [...state.openedWebPages, url] })),
    openSystemSettings: () =>
      recordCall((state) => ({ systemSettingsOpenCount: state.systemSettingsOpenCount + 1 })),
  };
}
