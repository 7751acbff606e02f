import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services/Services';

export interface StoreDefinition<State> {
  /** Returns the store that belongs to `services`, and creates it on the first call. */
  getStore(services: Services): StoreApi<State>;
}

type StateFactory<State> = (
  set: StoreApi<State>['setState'],
  get: StoreApi<State>['getState'],
  services: Services,
) => State;

/**
 * Defines a zustand store whose actions can call the injected services. Each `Services` object
 * has its own instance, so an app, a test or a simulated restart shares no state with another.
 */
export function defineStore<State>(createState: StateFactory<State>): StoreDefinition<State> {
  const stores = new WeakMap<Services, StoreApi<State>>();
  return {
    getStore(services) {
      const store =
        stores.get(services) ?? createStore<State>((set, get) => createState(set, get, services));
      stores.set(services, store);
      return store;
    },
  };
}
