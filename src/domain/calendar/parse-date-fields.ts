import type { ParseResult } from '../text/parse-result';

/** The numbers as written, not yet checked against the calendar. Either the day or the year can be missing. */
export type DateFields =
  { day: number | null; month: number; year: number } | { day: number; month: number; year: null };

export type DateFieldsCause = 'unrecognized' | 'ambiguous' | 'incomplete';

const MONTH_NAMES = [
  ['ocak', 'oca', 'jan'],
  ['subat', 'sub', 'feb'],
  ['mart', 'mar'],
  ['nisan', 'nis', 'apr'],
  ['mayis', 'may'],
  ['haziran', 'haz', 'jun'],
  ['temmuz', 'tem', 'jul'],
  ['agustos', 'agu', 'aug'],
  ['eylul', 'eyl', 'sep'],
  ['ekim', 'eki', 'oct'],
  ['kasim', 'kas', 'nov'],
  ['aralik', 'ara', 'dec'],
];

/** The first match wins. Separators have been replaced with one space. */
const DATE_PATTERNS = [
  /^(?<day>\d\d?) (?<month>\d\d?|[a-z]+) (?<year>\d\d|\d{4})$/, // 15.03.27, 15 Mart 2027
  /^(?<year>\d{4}) (?<month>\d\d?|[a-z]+)(?: (?<day>\d\d?))?$/, // 2027-03-15, 2027 Mart
  /^(?<month>\d\d?|[a-z]+) (?<year>\d{4})$/, // 03.2027, Mart 2027
  /^(?<month>0?[1-9]|1[0-2]) (?<year>[2-9]\d)$/, // 03/27
  /^(?<day>\d\d?) (?<month>\d\d?|[a-z]+)$/, // 15.03, 15 Mart
  /^(?<year>20[2-9]\d)(?<month>\d\d)(?<day>\d\d)$/, // 20270315
  /^(?<month>\d\d)(?<year>20\d\d)$/, // 032027
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d\d|\d{4})$/, // 150327, 15032027
  /^(?<month>0[1-9]|1[0-2])(?<year>[2-9]\d)$/, // 0327
  /^(?<day>\d\d)(?<month>0[1-9]|1[0-2])$/, // 1503
];

/** `11227` is 1.12.27 or 11.2.27, and the 27 of `mart 27` is a day or a year. */
const AMBIGUOUS_PATTERN = /^(?:\d{3}|\d{5}|\d{7}|[a-z]+ \d\d?)$/;
const INCOMPLETE_PATTERN = /^(?:\d{1,4}|[a-z]+)$/;

/** Returns 0 when `token` is neither a number nor a month name. */
function parseMonth(token: string): number {
  return Number(token) || MONTH_NAMES.findIndex((names) => names.includes(token)) + 1;
}

function parseYear(digits: string): number {
  return digits.length === 2 ? 2000 + Number(digits) : Number(digits);
}

/** `normalizedText` comes from `normalizeSearchText`. */
export function parseDateFields(normalizedText: string): ParseResult<DateFields, DateFieldsCause> {
  const words = normalizedText.match(/[a-z]+/g) ?? [];
  if (!/^[a-z\d][a-z\d ',./-]*$/.test(normalizedText) || words.some((word) => parseMonth(word) === 0)) {
    return { isValid: false, cause: 'unrecognized' };
  }

  const spacedText = (normalizedText.match(/\d+|[a-z]+/g) ?? []).join(' ');
  const { day, month, year } =
    DATE_PATTERNS.map((pattern) => pattern.exec(spacedText)).find(Boolean)?.groups ?? {};
  if (month && year) {
    return {
      isValid: true,
      value: { day: day ? Number(day) : null, month: parseMonth(month), year: parseYear(year) },
    };
  }
  if (month && day)
    return { isValid: true, value: { day: Number(day), month: parseMonth(month), year: null } };

  if (AMBIGUOUS_PATTERN.test(spacedText)) return { isValid: false, cause: 'ambiguous' };
  return { isValid: false, cause: INCOMPLETE_PATTERN.test(spacedText) ? 'incomplete' : 'unrecognized' };
}
