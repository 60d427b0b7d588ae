/** A calendar date in the device's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function getLocalDate(instant: Date): LocalDate {
  return createLocalDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** `month` is 1 for January. */
export function getDateParts(date: LocalDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Returns the instant at which the device's clock shows `hour`:`minute` on `date`. */
export function getInstant(date: LocalDate, hour = 0, minute = 0): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour, minute);
}

// Day arithmetic reads both dates as UTC midnight, where no day is shortened by daylight saving time.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const result = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return createLocalDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
