// Open Food Facts allows 15 product reads a minute.
const WINDOW_MS = 60_000;
const MAX_REQUESTS_PER_WINDOW = 15;

/** Returns the request times to remember after a request at `nowMs`, or `null` when it would exceed the limit. */
export function reserveRequest(requestTimesMs: number[], nowMs: number): number[] | null {
  // The absolute difference lets entries expire after the clock was set back too.
  const recentTimesMs = requestTimesMs.filter((timeMs) => Math.abs(nowMs - timeMs) <= WINDOW_MS);
  return recentTimesMs.length < MAX_REQUESTS_PER_WINDOW ? [...recentTimesMs, nowMs] : null;
}
