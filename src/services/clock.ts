export interface Clock {
  getCurrentTime(): Date;
  /** Calls `listener` when the date may have changed: at midnight and on foreground. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
