import { useIsMutating } from '@tanstack/react-query';
import { useContributionQueue } from '../contributions';
import { queryKeys } from '../data-access';
import { useLookupQueue } from '../lookup';
import { useReminderSchedule, useReminderTaps } from '../reminders';
import { useAutomaticItems } from '../shopping-list';

function RunningTasks() {
  useLookupQueue();
  useContributionQueue();
  useAutomaticItems();
  useReminderSchedule();
  useReminderTaps();
  return null;
}

/**
 * Runs the work that belongs to no screen. It is a component so that its state does not render the navigator.
 * The work stops during an export or import, and starts over from the stored state afterwards.
 */
export function BackgroundTasks() {
  return useIsMutating({ mutationKey: queryKeys.longCommand }) > 0 ? null : <RunningTasks />;
}
