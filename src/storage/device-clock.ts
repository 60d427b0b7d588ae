import { sql } from 'drizzle-orm';
import {
  getNextTimestamp,
  type HybridTimestamp,
  MIN_TIMESTAMP,
  replaceDeviceId,
} from '../domain/sync/hybrid-timestamp';
import type { Connection } from './connection';
import { defineStatement } from './define-statement';
import { deviceState } from './schema/device-state';

export function registerDevice(connection: Connection, deviceId: string): void {
  if (connection.select().from(deviceState).all().length > 0) return;
  connection.insert(deviceState).values({ deviceId, latestTimestamp: MIN_TIMESTAMP }).run();
}

const selectDeviceState = defineStatement((connection) => connection.select().from(deviceState));

const updateLatestTimestamp = defineStatement((connection) =>
  connection.update(deviceState).set({ latestTimestamp: sql`${sql.placeholder('latestTimestamp')}` }),
);

function getDeviceState(connection: Connection) {
  const state = selectDeviceState(connection).get();
  if (!state) throw new Error('device_state is empty: prepareDatabase has not run');
  return state;
}

/** Returns a timestamp of this device that is at or after all its writes so far, and before all later ones. */
export function getOwnTimestamp(connection: Connection): HybridTimestamp {
  const { latestTimestamp, deviceId } = getDeviceState(connection);
  return replaceDeviceId(latestTimestamp, deviceId);
}

/**
 * A phone claims to have every write made under its id. So it needs a new id after it has removed rows outright,
 * or other phones would never send those back.
 */
export function setDeviceId(transaction: Connection, deviceId: string): void {
  transaction.update(deviceState).set({ deviceId }).run();
}

/** Loads this device's hybrid logical clock. Call `saveClock` before `transaction` commits. */
export function loadDeviceClock(transaction: Connection, now: Date) {
  const state = getDeviceState(transaction);
  let { latestTimestamp, deviceId } = state;

  return {
    createTimestamp: (): HybridTimestamp => {
      latestTimestamp = getNextTimestamp(latestTimestamp, now.getTime(), deviceId);
      return latestTimestamp;
    },
    /** Makes later writes sort after `timestamps`, however far ahead their clocks were. */
    advanceClock: (timestamps: HybridTimestamp[]): void => {
      for (const timestamp of timestamps) if (timestamp > latestTimestamp) latestTimestamp = timestamp;
    },
    /** Like `setDeviceId`, and also for the remaining writes of this transaction. */
    switchDeviceId: (newDeviceId: string): void => {
      deviceId = newDeviceId;
      setDeviceId(transaction, newDeviceId);
    },
    saveClock: (): void => {
      if (latestTimestamp !== state.latestTimestamp)
        updateLatestTimestamp(transaction).run({ latestTimestamp });
    },
  };
}
