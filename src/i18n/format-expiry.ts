import type { DateKind } from '../domain/calendar/date-kind';
import { countDaysBetween, type LocalDate } from '../domain/calendar/local-date';
import type { StorageLocation } from '../domain/catalogue/storage-location';
import { type Expiry, getDisplayedExpiry } from '../domain/stock/expiry';
import { formatRelativeDate, formatShortDate } from './format-date';

/** A date up to this many days away is shown as a day count. */
const MAX_COUNTED_DAYS = 6;

export const dateKindNames: Record<DateKind, string> = {
  useBy: 'SKT',
  bestBefore: 'TETT',
  estimated: 'Tahmini',
};

const ASSUMED_LOCATIONS: Record<StorageLocation, string> = {
  fridge: 'Buzdolabında',
  freezer: 'Dondurucuda',
  pantry: 'Kuru yerde',
};

/** `Buzdolabında tahminen 2 gün`, `Dondurucuda tahmini 8 Nis` */
export function formatProposedEstimate(date: LocalDate, location: StorageLocation, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) return formatEstimate(date, today);
  const estimate =
    dayCount <= MAX_COUNTED_DAYS ? `tahminen ${dayCount} gün` : `tahmini ${formatShortDate(date, today)}`;
  return `${ASSUMED_LOCATIONS[location]} ${estimate}`;
}

function formatEstimate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return 'Tahmini süresi doldu';
  if (dayCount === 0) return 'Tahminen son günü';
  if (dayCount <= MAX_COUNTED_DAYS) return `Tahminen ${dayCount} gün dayanır`;
  return `Tahmini ${formatShortDate(date, today)}`;
}

/** `SKT yarın`, `TETT 29 Oca`, `Tahminen 5 gün dayanır` */
export function formatExpiry(expiry: Expiry, today: LocalDate): string {
  const { date, kind } = getDisplayedExpiry(expiry, today);
  if (kind === 'estimated') return formatEstimate(date, today);
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return `${dateKindNames[kind]} ${-dayCount} gün geçti`;
  if (dayCount > 1 && dayCount <= MAX_COUNTED_DAYS) return `${dateKindNames[kind]} ${dayCount} gün sonra`;
  return `${dateKindNames[kind]} ${formatRelativeDate(date, today)}`;
}
