import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/lib/services/NetworkMonitor';

export interface FakeNetwork extends NetworkMonitor {
  controls: StoreApi<{ isOnline: boolean }>;
}

/** Starts offline, as a phone in the forest does. */
export function createFakeNetwork(): FakeNetwork {
  const controls = createStore(() => ({ isOnline: false }));
  return {
    controls,
    subscribe(listener) {
      listener(controls.getState().isOnline);
      return controls.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}
