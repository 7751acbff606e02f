import { defineStore } from './defineStore';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toasts: Toast[];
  /** Shows a toast for `durationMs` and returns its id. */
  showToast(toast: Omit<Toast, 'id'> & { durationMs?: number }): number;
  dismissToast(id: number): void;
}

const DEFAULT_DURATION_MS = 4000;
/** More would cover the screen; the oldest is dropped. */
const MAX_TOAST_COUNT = 3;

export const toastStore = defineStore<ToastState>((set, get) => {
  let nextId = 1;
  return {
    toasts: [],
    showToast({ durationMs = DEFAULT_DURATION_MS, ...content }) {
      const id = nextId++;
      // A repeated message replaces itself, unless it has an action of its own.
      const otherToasts = get().toasts.filter(
        ({ message, action }) => action || message !== content.message,
      );
      set({ toasts: [...otherToasts, { id, ...content }].slice(-MAX_TOAST_COUNT) });
      setTimeout(() => get().dismissToast(id), durationMs);
      return id;
    },
    dismissToast: (id) => set({ toasts: get().toasts.filter((toast) => toast.id !== id) }),
  };
});
