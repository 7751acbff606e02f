export interface AppStateMonitor {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
