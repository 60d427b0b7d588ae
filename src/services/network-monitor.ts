export interface NetworkMonitor {
  /** Returns the last known state, and `true` before the first one. */
  isOnline(): boolean;
  /** Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
