import { format } from 'date-fns/format';
import { tr } from 'date-fns/locale/tr';
import { countDaysBetween, getDateParts, getInstant, type LocalDate } from '../domain/calendar/local-date';

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'dün', 0: 'bugün', 1: 'yarın' };

/** `pattern` is a date-fns pattern. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(getInstant(date), pattern, { locale: tr });
}

function getYearPattern(date: LocalDate, today: LocalDate): string {
  return getDateParts(date).year === getDateParts(today).year ? '' : ' yyyy';
}

/** `13 Oca`, with the year when it is not the current one. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, `d MMM${getYearPattern(date, today)}`);
}

/** `13 Ocak`, with the year when it is not the current one. */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, `d MMMM${getYearPattern(date, today)}`);
}

/** `8 Ocak 2027 Cuma` */
export function formatFullDate(date: LocalDate): string {
  return formatDate(date, 'd MMMM yyyy EEEE');
}

/** `08.01.2027`, for an input field. */
export function formatDateInput(date: LocalDate): string {
  return formatDate(date, 'dd.MM.yyyy');
}

/** `dün`, `bugün`, `yarın` or the short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return ADJACENT_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today);
}
