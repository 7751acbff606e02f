import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStateMonitor } from '@/lib/services/AppStateMonitor';

export interface FakeAppState extends AppStateMonitor {
  controls: StoreApi<{ isForeground: boolean }>;
}

export function createFakeAppState(): FakeAppState {
  const controls = createStore(() => ({ isForeground: true }));
  return {
    controls,
    subscribe(listener) {
      listener(controls.getState().isForeground);
      return controls.subscribe(({ isForeground }) => listener(isForeground));
    },
  };
}
