const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 3_600_000;

/** Doubles with each failed attempt, up to one hour. */
export function getRetryDelayMs(failedAttemptCount: number): number {
  if (failedAttemptCount === 0) return 0;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1), MAX_RETRY_DELAY_MS);
}

/** An attempt further away than the longest delay is due now: the clock was set back after it was scheduled. */
export function getRemainingDelayMs(nextAttemptAtMs: number, nowMs: number): number {
  const delayMs = nextAttemptAtMs - nowMs;
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(delayMs, 0);
}
