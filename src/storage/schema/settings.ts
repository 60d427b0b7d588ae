import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createMergeableColumns } from './mergeable-columns';

export const SETTINGS_ROW_ID = 'settings';

/** One row of this user's choices. `null` selects the default. */
export const settings = sqliteTable('settings', {
  ...createMergeableColumns(),
  activeHomeId: text('active_home_id'),
  reminderDays: integer('reminder_days'),
  reminderMinuteOfDay: integer('reminder_minute_of_day'),
});
