import { addDays, countDaysBetween, type LocalDate } from '../calendar/local-date';
import type { Expiry } from './expiry';
import { getThawing, type PackageStorage, type StorageChange } from './package-storage';

type StoredPackage = PackageStorage & { expiry: Expiry | null };

function getEarliestDate(dates: (LocalDate | null | undefined)[]): LocalDate | null {
  return dates.filter((date) => typeof date === 'string').sort()[0] ?? null;
}

function getUnfrozenDate({ expiry, opening }: StoredPackage): LocalDate | null {
  return getEarliestDate([expiry?.date, opening?.estimatedDate]);
}

/** Freezing neither extends a date that had passed nor shortens an entered one. */
function getFrozenDate(stock: StoredPackage): LocalDate | null {
  const { expiry, freezing } = stock;
  const unfrozenDate = getUnfrozenDate(stock);
  if (!freezing?.estimatedDate) return unfrozenDate;
  if (unfrozenDate === null) return freezing.estimatedDate;

  const wasExpired = unfrozenDate < freezing.date;
  const isAlreadyLater = expiry !== null && unfrozenDate > freezing.estimatedDate;
  return wasExpired || isAlreadyLater ? unfrozenDate : freezing.estimatedDate;
}

/** A thawed package has at most the days that it had left when it was frozen. */
function getThawedDate(stock: StoredPackage, thawing: StorageChange): LocalDate | null {
  const unfrozenDate = getUnfrozenDate(stock);
  const frozenDayCount = Math.max(countDaysBetween(stock.freezing?.date ?? thawing.date, thawing.date), 0);
  return getEarliestDate([
    thawing.estimatedDate ?? thawing.date,
    getFrozenDate(stock),
    unfrozenDate && addDays(unfrozenDate, frozenDayCount),
  ]);
}

/** Returns the date in effect: the entered `expiry`, or the estimate that opening, freezing or thawing gives. */
export function getEffectiveExpiry(stock: StoredPackage): Expiry | null {
  const { expiry } = stock;
  const thawing = getThawing(stock);
  const date = thawing ? getThawedDate(stock, thawing) : getFrozenDate(stock);
  if (date === null || date === expiry?.date) return expiry;
  return { date, kind: 'estimated', ...(expiry?.kind === 'useBy' && { useByDate: expiry.date }) };
}
