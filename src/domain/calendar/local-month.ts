import { countDaysInMonth } from './days-in-month';
import { createLocalDate, getDateParts, type LocalDate } from './local-date';

/** A calendar month, as `YYYY-MM`. String order is month order. */
export type LocalMonth = string;

/** Both dates are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

const MONTHS_PER_YEAR = 12;

export function isLocalMonth(text: string): boolean {
  return /^[1-9]\d{3}-(?:0[1-9]|1[0-2])$/.test(text);
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(localMonth: LocalMonth, monthCount: number): LocalMonth {
  const { year, month } = getDateParts(`${localMonth}-01`);
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthCount;
  return getLocalMonth(
    createLocalDate(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1, 1),
  );
}

export function getMonthRange(localMonth: LocalMonth): DateRange {
  const startDate = `${localMonth}-01`;
  const { year, month } = getDateParts(startDate);
  return { startDate, endDate: createLocalDate(year, month, countDaysInMonth(year, month)) };
}
