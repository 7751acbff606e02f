import { DEFAULT_SETTINGS, type Settings, storedSettings } from '@/lib/settings/settings';

import { defineStore } from './defineStore';

interface SettingsState {
  settings: Settings;
  hydrateStore(): Promise<void>;
  /** Applies `changes` at once, and resolves when the write has ended. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export const settingsStore = defineStore<SettingsState>((set, get, services) => {
  let hydration: Promise<void> | undefined;
  /** Applied over the stored settings, so that an edit made before they load survives. */
  const changesSinceLaunch: Partial<Settings> = {};

  async function loadSettings(): Promise<void> {
    const stored = await storedSettings.readValue(services);
    set({ settings: { ...stored, ...changesSinceLaunch } });
  }

  return {
    settings: DEFAULT_SETTINGS,
    hydrateStore: () => (hydration ??= loadSettings()),
    async updateSettings(changes) {
      Object.assign(changesSinceLaunch, changes);
      set({ settings: { ...get().settings, ...changes } });
      await get().hydrateStore();
      await storedSettings.writeValue(services, get().settings);
    },
  };
});
