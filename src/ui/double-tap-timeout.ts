/** Two taps within this time are a double tap, as on Android. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
