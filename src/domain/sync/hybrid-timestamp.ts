/**
 * A hybrid logical timestamp, `<milliseconds>-<counter>-<device id>` in fixed-width hexadecimal.
 * String order is causal order, and no two devices produce the same value.
 */
export type HybridTimestamp = string;

/** Sorts before every timestamp. */
export const MIN_TIMESTAMP: HybridTimestamp = '';

const MAX_COUNTER = 0xffff;

export function parseTimestamp(timestamp: HybridTimestamp): {
  timeMs: number;
  counter: number;
  deviceId: string;
} {
  const [time, counter, deviceId = ''] = timestamp.split('-');
  return { timeMs: parseInt(time || '0', 16), counter: parseInt(counter || '0', 16), deviceId };
}

function formatTimestamp(timeMs: number, counter: number, deviceId: string): HybridTimestamp {
  return `${timeMs.toString(16).padStart(12, '0')}-${counter.toString(16).padStart(4, '0')}-${deviceId}`;
}

/** Returns a timestamp after `latestTimestamp`, also when the clock has stalled or was set back. */
export function getNextTimestamp(
  latestTimestamp: HybridTimestamp,
  nowMs: number,
  deviceId: string,
): HybridTimestamp {
  const { timeMs, counter } = parseTimestamp(latestTimestamp);
  if (nowMs > timeMs) return formatTimestamp(nowMs, 0, deviceId);
  if (counter === MAX_COUNTER) return formatTimestamp(timeMs + 1, 0, deviceId);
  return formatTimestamp(timeMs, counter + 1, deviceId);
}
