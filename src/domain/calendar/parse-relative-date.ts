import { parseNumber } from '../number/parse-number';
import { addDays, createLocalDate, getDateParts, type LocalDate } from './local-date';
import { addMonths, getLocalMonth, getMonthRange } from './local-month';

/** Expiry dates are expected in the `future`, purchase dates in the `past`. */
export type DateDirection = 'future' | 'past';

/** Keeps the resulting year within four digits. */
const MAX_PERIOD_COUNT = 999;

const DAY_OFFSETS_BY_PHRASE = new Map([
  ['gecen hafta', -7],
  ['evvelsi gun', -2],
  ['dun', -1],
  ['bugun', 0],
  ['bu gun', 0],
  ['yarin', 1],
  ['obur gun', 2],
  ['yarindan sonra', 2],
  ['haftaya', 7],
]);

/** A day that the target month lacks becomes that month's last day. */
function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  const { endDate } = getMonthRange(addMonths(getLocalMonth(date), monthCount));
  const { year, month, day: lastDay } = getDateParts(endDate);
  return createLocalDate(year, month, Math.min(getDateParts(date).day, lastDay));
}

/**
 * Reads `yarin`, `3 gun sonra` and `iki hafta once`. A period alone, such as `6 ay`, counts in `direction`.
 * `normalizedText` comes from `normalizeSearchText`.
 */
export function parseRelativeDate(
  normalizedText: string,
  today: LocalDate,
  direction: DateDirection,
): LocalDate | null {
  const dayOffset = DAY_OFFSETS_BY_PHRASE.get(normalizedText);
  if (dayOffset !== undefined) return addDays(today, dayOffset);

  const [, countText = '', period, relation] =
    /^(.+?) ?(gun|hafta|ay|yil|sene)(?: (sonra|once))?$/.exec(normalizedText) ?? [];
  const count = parseNumber(countText, 'likely');
  if (!count.isValid || count.value.denominator !== 1 || count.value.numerator > MAX_PERIOD_COUNT)
    return null;

  const isBackward = relation ? relation === 'once' : direction === 'past';
  const offset = isBackward ? -count.value.numerator : count.value.numerator;
  if (period === 'gun') return addDays(today, offset);
  if (period === 'hafta') return addDays(today, offset * 7);
  return addMonthsToDate(today, period === 'ay' ? offset : offset * 12);
}
