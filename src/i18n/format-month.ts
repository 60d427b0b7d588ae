import { getMonthRange, type LocalMonth } from '../domain/calendar/local-month';
import { formatDate } from './format-date';

/** `Ocak 2027`, unless another date-fns `pattern` is given. */
export function formatMonth(month: LocalMonth, pattern = 'MMMM yyyy'): string {
  return formatDate(getMonthRange(month).startDate, pattern);
}
