import { useStore } from 'zustand';

import { useServices } from '@/lib/services/ServicesContext';

import type { StoreDefinition } from './defineStore';

/** Subscribes to the part of a store that `selector` returns. */
export function useAppStore<State, Selection>(
  definition: StoreDefinition<State>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(definition.getStore(useServices()), selector);
}
