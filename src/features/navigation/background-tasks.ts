import { useContributionQueue } from '../contributions';
import { useLookupQueue } from '../lookup';
import { useReminderSchedule, useReminderTaps } from '../reminders';
import { useAutomaticItems } from '../shopping-list';

/** Runs the work that belongs to no screen. It is a component so that its state does not render the navigator. */
export function BackgroundTasks() {
  useLookupQueue();
  useContributionQueue();
  useAutomaticItems();
  useReminderSchedule();
  useReminderTaps();
  return null;
}
