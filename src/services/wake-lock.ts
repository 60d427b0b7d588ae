export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Locks are independent. It never throws. */
  acquireLock(): () => void;
}
