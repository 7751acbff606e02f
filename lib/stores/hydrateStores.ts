import type { Services } from '@/lib/services/Services';

import { destinationStore } from './destinationStore';
import { entitlementStore } from './entitlementStore';
import { followStore } from './followStore';
import { importedTrackStore } from './importedTrackStore';
import { savedStore } from './savedStore';
import { settingsStore } from './settingsStore';
import { shareLogStore } from './shareLogStore';

/** Loads every persisted store. Resolves when those that the first screen needs have loaded. */
export async function hydrateStores(services: Services): Promise<void> {
  await Promise.all([
    settingsStore.getStore(services).getState().hydrateStore(),
    entitlementStore.getStore(services).getState().hydrateStore(),
  ]);
  for (const store of [
    destinationStore,
    followStore,
    savedStore,
    importedTrackStore,
    shareLogStore,
  ]) {
    void store.getStore(services).getState().hydrateStore();
  }
}
