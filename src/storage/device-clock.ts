import { getNextTimestamp, type HybridTimestamp, MIN_TIMESTAMP } from '../domain/sync/hybrid-timestamp';
import type { Connection } from './connection';
import { deviceState } from './schema/device-state';

export function registerDevice(connection: Connection, deviceId: string): void {
  if (connection.select().from(deviceState).all().length > 0) return;
  connection.insert(deviceState).values({ deviceId, latestTimestamp: MIN_TIMESTAMP }).run();
}

/** Loads this device's hybrid logical clock. Call `saveClock` before `transaction` commits. */
export function loadDeviceClock(transaction: Connection, now: Date) {
  const [state] = transaction.select().from(deviceState).all();
  if (!state) throw new Error('device_state is empty: prepareDatabase has not run');
  let { latestTimestamp } = state;

  return {
    createTimestamp: (): HybridTimestamp => {
      latestTimestamp = getNextTimestamp(latestTimestamp, now.getTime(), state.deviceId);
      return latestTimestamp;
    },
    saveClock: (): void => {
      if (latestTimestamp !== state.latestTimestamp)
        transaction.update(deviceState).set({ latestTimestamp }).run();
    },
  };
}
