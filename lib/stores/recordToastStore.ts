import type { SavedReference } from '@/lib/saved/savedEntries';

import { defineStore } from './defineStore';
import { type Toast, toastStore } from './toastStore';

interface RecordToastState {
  /** Replaces the previous toast about the same record, whose action no longer applies. */
  showRecordToast(
    reference: SavedReference,
    toast: Omit<Toast, 'id'> & { durationMs?: number },
  ): void;
}

export const recordToastStore = defineStore<RecordToastState>((_set, _get, services) => {
  const toastIds = new Map<string, number>();
  return {
    showRecordToast({ kind, id }, toast) {
      const { showToast, dismissToast } = toastStore.getStore(services).getState();
      const recordKey = `${kind}/${id}`;
      const previousToastId = toastIds.get(recordKey);
      if (previousToastId !== undefined) dismissToast(previousToastId);
      toastIds.set(recordKey, showToast(toast));
    },
  };
});
