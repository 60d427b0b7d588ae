import type { Connection } from '../connection';
import { settings, SETTINGS_ROW_ID } from '../schema/settings';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

const DEFAULT_REMINDER_DAYS = 3;
const DEFAULT_REMINDER_MINUTE_OF_DAY = 9 * 60;

export function getSettings(connection: Connection) {
  const row = findRow(connection, settings, SETTINGS_ROW_ID);
  return {
    activeHomeId: row?.activeHomeId ?? null,
    reminderDays: row?.reminderDays ?? DEFAULT_REMINDER_DAYS,
    reminderMinuteOfDay: row?.reminderMinuteOfDay ?? DEFAULT_REMINDER_MINUTE_OF_DAY,
  };
}

export const settingsQuery = defineQuery('settings', [settings], getSettings);
