export interface Haptics {
  /** Does nothing on a device without a vibration motor. */
  playFeedback(kind: 'success' | 'warning' | 'selection'): void;
}
