import type { LatLon } from '@/lib/geo/types';
import { MAX_SHARE_LOG_LENGTH, storedShareLog, type ShareLogEntry } from '@/lib/sharing/shareLog';

import { defineStore } from './defineStore';

interface ShareLogState {
  /** Newest first. */
  entries: ShareLogEntry[];
  hydrateStore(): Promise<void>;
  /** Logs `position` as `id` and opens the share sheet. Rejects, and logs nothing, if it cannot open. */
  sharePosition(
    id: string,
    position: LatLon,
    content: { title: string; message: string },
  ): Promise<void>;
  /** Clears the log and returns a function that undoes it. */
  clearEntries(): () => void;
}

export const shareLogStore = defineStore<ShareLogState>((set, get, services) => {
  function setEntries(allEntries: ShareLogEntry[]): void {
    const entries = allEntries.slice(0, MAX_SHARE_LOG_LENGTH);
    set({ entries });
    void storedShareLog.writeValue(services, entries);
  }

  return {
    entries: [],

    async hydrateStore() {
      set({ entries: await storedShareLog.readValue(services) });
    },

    async sharePosition(id, { lat, lon }, content) {
      // Logged first, because the system may end the app while the messaging app is in front.
      const sharedAt = new Date().toISOString();
      setEntries([{ id, lat, lon, sharedAt, completed: false }, ...get().entries]);
      try {
        const completed = (await services.textShare.shareText(content)) === 'shared';
        setEntries(
          get().entries.map((entry) => (entry.id === id ? { ...entry, completed } : entry)),
        );
      } catch (error) {
        setEntries(get().entries.filter((entry) => entry.id !== id));
        throw error;
      }
    },

    clearEntries() {
      const clearedEntries = get().entries;
      setEntries([]);
      return () => setEntries([...get().entries, ...clearedEntries]);
    },
  };
});
