import { getDeviceId, type HybridTimestamp, MIN_TIMESTAMP } from './hybrid-timestamp';

/** At most one timestamp for each device: a phone has all of that device's writes to a home up to it. */
export type VersionVector = HybridTimestamp[];

/** Keeps the latest of each device's `timestamps`. */
export function createVersionVector(timestamps: HybridTimestamp[]): VersionVector {
  const latestTimestamps = new Map<string, HybridTimestamp>();
  for (const timestamp of timestamps) {
    const deviceId = getDeviceId(timestamp);
    if (timestamp > (latestTimestamps.get(deviceId) ?? MIN_TIMESTAMP))
      latestTimestamps.set(deviceId, timestamp);
  }
  return [...latestTimestamps.values()].sort();
}

export function coversTimestamp(vector: VersionVector, timestamp: HybridTimestamp): boolean {
  return vector.some((entry) => getDeviceId(entry) === getDeviceId(timestamp) && entry >= timestamp);
}
