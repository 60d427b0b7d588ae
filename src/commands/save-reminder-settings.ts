import { minutesInDay } from 'date-fns/constants';
import { settings, SETTINGS_ROW_ID } from '../storage/schema/settings';
import { upsertFields } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';

export const MIN_REMINDER_DAYS = 1;
export const MAX_REMINDER_DAYS = 14;

export function saveReminderSettings(
  context: CommandContext,
  { reminderDays, reminderMinuteOfDay }: { reminderDays: number; reminderMinuteOfDay: number },
): void {
  assertIntegerInRange('reminderDays', reminderDays, MIN_REMINDER_DAYS, MAX_REMINDER_DAYS);
  assertIntegerInRange('reminderMinuteOfDay', reminderMinuteOfDay, 0, minutesInDay - 1);
  upsertFields(context, settings, SETTINGS_ROW_ID, { reminderDays, reminderMinuteOfDay });
}
