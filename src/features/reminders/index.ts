export { restoredOnPreference } from './restored-on-preference';
export { useReminderSchedule } from './use-reminder-schedule';
export { useReminderTaps } from './use-reminder-taps';
