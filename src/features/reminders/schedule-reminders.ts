import { z } from 'zod';
import type { LocalDate } from '../../domain/calendar/local-date';
import {
  createDigestRecord,
  listDeliveredRecords,
  planReminders,
} from '../../domain/reminders/plan-reminders';
import type { Services } from '../../services/services';
import type { DatedPackage } from '../../storage/queries/dated-packages';
import { definePreference, readPreference, writePreference } from '../data-access';
import { createNotification } from './create-notification';

/** Losing the records repeats at most one digest. */
const digestRecordsPreference = definePreference(
  'digestRecords',
  z.array(z.object({ deliveryTimeMs: z.number(), packageKeys: z.array(z.string()) })),
  [],
);

type ScheduleInput = {
  packages: DatedPackage[];
  homeCount: number;
  restoredOn: LocalDate | null;
  reminderDays: number;
  reminderMinuteOfDay: number;
};

/** Replaces the pending digests. Calls must not overlap. */
export async function scheduleReminders(
  { clock, keyValueStore, notificationScheduler }: Services,
  { homeCount, ...input }: ScheduleInput,
): Promise<void> {
  const now = clock.getCurrentTime();
  const deliveredRecords = listDeliveredRecords(readPreference(keyValueStore, digestRecordsPreference), now);
  const digests = planReminders({ ...input, deliveredRecords, now });

  // A digest is recorded only after it is scheduled, so that a failure never counts as a delivery.
  writePreference(keyValueStore, digestRecordsPreference, deliveredRecords);
  await notificationScheduler.replaceNotifications(
    digests.map((digest) => createNotification(digest, homeCount)),
  );
  writePreference(keyValueStore, digestRecordsPreference, [
    ...deliveredRecords,
    ...digests.map(createDigestRecord),
  ]);
}
