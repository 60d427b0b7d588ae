import { type InputTextCause, normalizeInputText } from '../text/normalize-input-text';
import type { ParseResult } from '../text/parse-result';
import type { DateKind } from './date-kind';
import { splitDateLabel } from './date-label';
import { countDaysInMonth } from './days-in-month';
import { addDays, countDaysBetween, createLocalDate, getDateParts, type LocalDate } from './local-date';
import { type DateFields, type DateFieldsCause, parseDateFields } from './parse-date-fields';
import { type DateDirection, parseRelativeDate } from './parse-relative-date';

export type DateCause =
  | InputTextCause
  | DateFieldsCause
  | 'impossible'
  | 'missingYear'
  | 'tooEarly'
  | 'tooLate'
  | 'inFuture'
  | 'productionDate';

type ParsedDate = { date: LocalDate; kind: DateKind | null };
type DateResult = ParseResult<LocalDate, DateCause>;

const MAX_YEARS_BACK = 10;
const MAX_YEARS_AHEAD = 20;
const LEAP_YEAR = 2000;

// Moving a yearless expiry date that has just passed to next year would show spoiled food as fresh.
// Up to the first age it is read as passed; up to the second, the user is asked for the year.
const MAX_PASSED_EXPIRY_AGE_DAYS = 31;
const MAX_UNCERTAIN_EXPIRY_AGE_DAYS = 90;
/** An older yearless purchase date is more likely a mistyped day of the coming weeks. */
const MAX_CERTAIN_PURCHASE_AGE_DAYS = 334;

/** Packs print a time and a lot number after the date: `07.2027-17:06/2300373`. */
const TIME_SUFFIX_PATTERN = /[ -]\d\d?:\d\d(?::\d\d)?(?:[ /-][a-z\d]+)?$/;
const WEEKDAY_SUFFIX_PATTERN = /,? (?:pazartesi|sali|carsamba|persembe|cuma|cumartesi|pazar)$/;

function isCalendarDate(year: number, month: number, day: number): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}

function resolveMissingYear(
  month: number,
  day: number,
  today: LocalDate,
  direction: DateDirection,
): DateResult {
  if (!isCalendarDate(LEAP_YEAR, month, day)) return { isValid: false, cause: 'impossible' };

  const currentYear = getDateParts(today).year;
  const pastYear = createLocalDate(currentYear, month, day) <= today ? currentYear : currentYear - 1;
  // Counting from the first of the month also gives 29 February an age in a common year.
  const ageDays = countDaysBetween(addDays(createLocalDate(pastYear, month, 1), day - 1), today);
  const isPast = direction === 'past' || ageDays <= MAX_PASSED_EXPIRY_AGE_DAYS;
  const isUncertain = isPast
    ? ageDays > MAX_CERTAIN_PURCHASE_AGE_DAYS
    : ageDays <= MAX_UNCERTAIN_EXPIRY_AGE_DAYS;

  const year = isPast ? pastYear : pastYear + 1;
  if (isUncertain || !isCalendarDate(year, month, day)) return { isValid: false, cause: 'missingYear' };
  return { isValid: true, value: createLocalDate(year, month, day) };
}

function resolveDateFields(fields: DateFields, today: LocalDate, direction: DateDirection): DateResult {
  if (fields.year === null) return resolveMissingYear(fields.month, fields.day, today, direction);
  if (fields.day === null && direction === 'past') return { isValid: false, cause: 'incomplete' };

  const { year, month } = fields;
  const day = fields.day ?? countDaysInMonth(year, month);
  if (!isCalendarDate(year, month, day)) return { isValid: false, cause: 'impossible' };
  return { isValid: true, value: createLocalDate(year, month, day) };
}

function parseUnlabelledDate(text: string, today: LocalDate, direction: DateDirection): DateResult {
  const relativeDate = parseRelativeDate(text, today, direction);
  if (relativeDate !== null) return { isValid: true, value: relativeDate };

  const fields = parseDateFields(text.replace(TIME_SUFFIX_PATTERN, '').replace(WEEKDAY_SUFFIX_PATTERN, ''));
  return fields.isValid ? resolveDateFields(fields.value, today, direction) : fields;
}

/**
 * Reads a date; `kind` is `null` unless the text names one. `direction` resolves a missing year.
 * A `future` date may have passed, and a month alone means its last day.
 * A `past` date needs a day and cannot be after `today`.
 */
export function parseDateInput(
  text: string,
  today: LocalDate,
  direction: DateDirection,
): ParseResult<ParsedDate, DateCause> {
  const input = normalizeInputText(text);
  if (!input.isValid) return input;

  const { label, dateText } = splitDateLabel(input.value);
  if (label === 'production') return { isValid: false, cause: 'productionDate' };
  const date = parseUnlabelledDate(dateText, today, direction);
  if (!date.isValid) return date;

  const yearOffset = getDateParts(date.value).year - getDateParts(today).year;
  if (direction === 'past' && date.value > today) return { isValid: false, cause: 'inFuture' };
  if (yearOffset < -MAX_YEARS_BACK) return { isValid: false, cause: 'tooEarly' };
  if (yearOffset > MAX_YEARS_AHEAD) return { isValid: false, cause: 'tooLate' };
  return { isValid: true, value: { date: date.value, kind: label } };
}

export function parseExpiryDate(text: string, today: LocalDate): ParsedDate | null {
  const result = parseDateInput(text, today, 'future');
  return result.isValid ? result.value : null;
}
