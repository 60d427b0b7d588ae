import type { DateKind } from '../calendar/date-kind';
import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { compareCodeUnits } from '../text/compare-text';

export type Expiry = { date: LocalDate; kind: DateKind };

/** Food past its use-by date is unsafe. A passed best-before or estimated date says nothing about safety. */
export function isPastUseBy(expiry: Expiry | null, today: LocalDate): boolean {
  return expiry?.kind === 'useBy' && expiry.date < today;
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
