import type { DateKind } from '../calendar/date-kind';
import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { compareCodeUnits } from '../text/compare-text';

export type Expiry = {
  date: LocalDate;
  kind: DateKind;
  /** The printed use-by date, when `date` is an estimate from opening, freezing or thawing. */
  useByDate?: LocalDate;
};

/**
 * Food past its use-by date is unsafe; freezing suspends that date only until the estimate passes.
 * A passed best-before or estimated date alone says nothing about safety.
 */
export function isPastUseBy(expiry: Expiry | null, today: LocalDate): boolean {
  if (expiry === null || expiry.date >= today) return false;
  return expiry.kind === 'useBy' || (expiry.useByDate !== undefined && expiry.useByDate < today);
}

/** Once a package is past its use-by date, that date shows instead of an estimate. */
export function getDisplayedExpiry(expiry: Expiry, today: LocalDate): Expiry {
  return expiry.useByDate && isPastUseBy(expiry, today) ? { date: expiry.useByDate, kind: 'useBy' } : expiry;
}

/** An earlier estimate adds to the reminders of the use-by date and does not replace them. */
export function listReminderExpiries(expiry: Expiry): Expiry[] {
  const { date, useByDate } = expiry;
  return useByDate && useByDate > date ? [expiry, { date: useByDate, kind: 'useBy' }] : [expiry];
}

/** Includes dates that have passed. */
export function isExpiringWithin(expiry: Expiry | null, dayCount: number, today: LocalDate): boolean {
  return expiry !== null && countDaysBetween(today, expiry.date) <= dayCount;
}

/** Earliest date first, undated last. */
export function compareExpiries(left: Expiry | null, right: Expiry | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return compareCodeUnits(left.date, right.date);
}

/** Returns the earliest date, except that an earlier date of another kind never hides a passed use-by date. */
export function getMostUrgentExpiry(expiries: (Expiry | null)[], today: LocalDate): Expiry | null {
  const sortedExpiries = [...expiries].sort(compareExpiries);
  return sortedExpiries.find((expiry) => isPastUseBy(expiry, today)) ?? sortedExpiries[0] ?? null;
}
