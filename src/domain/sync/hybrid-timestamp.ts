/**
 * A hybrid logical timestamp, `<milliseconds>-<counter>-<device id>` in fixed-width hexadecimal.
 * String order is causal order, and no two devices produce the same value.
 */
export type HybridTimestamp = string;

/** Sorts before every timestamp. */
export const MIN_TIMESTAMP: HybridTimestamp = '';

/** The first digit ends the range in the year 6429, which leaves room to count on from any received value. */
export const TIMESTAMP_PATTERN = /^[0-7][0-9a-f]{11}-[0-9a-f]{4}-[0-9a-f]{1,32}$/;

export const DEVICE_ID_OFFSET = 18;

const MAX_COUNTER = 0xffff;

export function getDeviceId(timestamp: HybridTimestamp): string {
  return timestamp.slice(DEVICE_ID_OFFSET);
}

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

export function replaceDeviceId(timestamp: HybridTimestamp, deviceId: string): HybridTimestamp {
  const { timeMs, counter } = parseTimestamp(timestamp);
  return formatTimestamp(timeMs, counter, deviceId);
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
