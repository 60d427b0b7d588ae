import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row that identifies this installation. It is never shared or backed up. */
export const deviceState = sqliteTable('device_state', {
  deviceId: text('device_id').primaryKey(),
  /** The latest hybrid timestamp that this device has written or received. */
  latestTimestamp: text('latest_timestamp').notNull(),
});
