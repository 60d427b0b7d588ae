import { addDays, getInstant, getLocalDate, type LocalDate } from '../calendar/local-date';
import { groupBy } from '../collections/group-by';
import type { Expiry } from '../stock/expiry';
import { compareCodeUnits } from '../text/compare-text';

/** iOS keeps no more pending notifications than this. */
const MAX_DIGEST_COUNT = 64;

/** A package that was never announced, such as one from a merge, still is until this long after its date. */
const MAX_OVERDUE_DAYS = 7;

/** Longer than the largest `reminderDays` plus `MAX_OVERDUE_DAYS`, so that dropping a record repeats nothing. */
const RECORD_RETENTION_DAYS = 31;

type DatedPackage = { id: string; expiry: Expiry };

/** One day's notification. Its packages are sorted most urgent first. */
export type Digest<Package> = { date: LocalDate; deliveryTime: Date; packages: Package[] };

/** A digest that was scheduled. No app code runs on delivery, so it counts as delivered once its time has passed. */
export type DigestRecord = { deliveryTimeMs: number; packageKeys: string[] };

type ReminderInput<Package> = {
  /** The active packages of all homes. */
  packages: Package[];
  deliveredRecords: DigestRecord[];
  /** The day of the last restore. What was announced before it is not in `deliveredRecords`. */
  restoredOn: LocalDate | null;
  reminderDays: number;
  reminderMinuteOfDay: number;
  now: Date;
};

/** The key includes the date, so that a package whose date was edited is announced again. */
function getPackageKey({ id, expiry }: DatedPackage): string {
  return `${id}/${expiry.date}`;
}

export function createDigestRecord({ deliveryTime, packages }: Digest<DatedPackage>): DigestRecord {
  return { deliveryTimeMs: deliveryTime.getTime(), packageKeys: packages.map(getPackageKey) };
}

export function listDeliveredRecords(records: DigestRecord[], now: Date): DigestRecord[] {
  const oldestTimeMs = getInstant(addDays(getLocalDate(now), -RECORD_RETENTION_DAYS)).getTime();
  return records.filter(
    ({ deliveryTimeMs }) => deliveryTimeMs >= oldestTimeMs && deliveryTimeMs <= now.getTime(),
  );
}

function getNextDigestDate({
  deliveredRecords,
  reminderMinuteOfDay,
  now,
}: ReminderInput<DatedPackage>): LocalDate {
  const today = getLocalDate(now);
  const isDeliveredToday = deliveredRecords.some(
    ({ deliveryTimeMs }) => getLocalDate(new Date(deliveryTimeMs)) === today,
  );
  return isDeliveredToday || getInstant(today, 0, reminderMinuteOfDay) <= now ? addDays(today, 1) : today;
}

/** A date up to the day of a restore counts as announced once it has passed. */
function getEarliestExpiryDate(nextDigestDate: LocalDate, restoredOn: LocalDate | null): LocalDate {
  const overdueLimit = addDays(nextDigestDate, -MAX_OVERDUE_DAYS);
  if (restoredOn === null || restoredOn < overdueLimit) return overdueLimit;
  return restoredOn < nextDigestDate ? addDays(restoredOn, 1) : nextDigestDate;
}

function compareUrgency({ expiry: left }: DatedPackage, { expiry: right }: DatedPackage): number {
  return (
    compareCodeUnits(left.date, right.date) || Number(right.kind === 'useBy') - Number(left.kind === 'useBy')
  );
}

/**
 * Returns at most one digest a day, nearest first. A package is announced once, `reminderDays` before its date
 * or else in the next digest, and a use-by date once more on the day.
 */
export function planReminders<Package extends DatedPackage>(
  input: ReminderInput<Package>,
): Digest<Package>[] {
  const nextDigestDate = getNextDigestDate(input);
  const earliestExpiryDate = getEarliestExpiryDate(nextDigestDate, input.restoredOn);
  const announcedKeys = new Set(input.deliveredRecords.flatMap((record) => record.packageKeys));

  function listReminderDates(stock: Package): LocalDate[] {
    const { date, kind } = stock.expiry;
    const dates = new Set<LocalDate>();
    if (date >= earliestExpiryDate && !announcedKeys.has(getPackageKey(stock))) {
      const reminderDate = addDays(date, -input.reminderDays);
      dates.add(reminderDate > nextDigestDate ? reminderDate : nextDigestDate);
    }
    if (kind === 'useBy' && date >= nextDigestDate) dates.add(date);
    return [...dates];
  }

  const reminders = input.packages.flatMap((stock) =>
    listReminderDates(stock).map((date) => ({ date, stock })),
  );
  return [...groupBy(reminders, ({ date }) => date)]
    .sort(([leftDate], [rightDate]) => compareCodeUnits(leftDate, rightDate))
    .slice(0, MAX_DIGEST_COUNT)
    .map(([date, dayReminders]) => ({
      date,
      deliveryTime: getInstant(date, 0, input.reminderMinuteOfDay),
      packages: dayReminders.map(({ stock }) => stock).sort(compareUrgency),
    }));
}
