import { countDaysBetween, type LocalDate } from '../calendar/local-date';
import { parseExpiryDate } from '../calendar/parse-date';
import type { DateLabel, DateLabelKind } from './find-date-labels';

/** Canned food keeps for five years. A date further from today is misread or is not about this package. */
const MAX_DISTANCE_DAYS = 6 * 365;

const MONTH_NAME = '[a-z]{3,7}';
const YEAR = String.raw`(?:20\d\d|\d\d(?!:))`;
/** These cannot be mistaken for a lot number, a time or a weight. */
const DISTINCT_FORMS = [
  String.raw`20\d\d[./-]\d\d[./-]\d\d(?!:)`,
  String.raw`\d\d? ?[.,/-] ?\d\d? ?[.,/-] ?${YEAR}`,
  // After a group of three digits, this is the end of a phone number.
  String.raw`(?<!\b\d{3} )\d\d[ .]\d\d[ .]${YEAR}`,
  String.raw`\d\d?[ ./-]?${MONTH_NAME}[ ./-]?${YEAR}`,
  // After an illegible day, reading the month alone would postpone the date to the month's end.
  String.raw`(?<!(?:[^a-z\s]|\d[a-z])[.,/-] ?|(?:\d\S|[^a-z\s]\d) )(?:\d\d ?[ ./-] ?|${MONTH_NAME}[ ./-]?)20\d\d`,
];
/** `150327`, `03/27` and `15.03` are dates only directly after a label. */
const LABELLED_FORM = String.raw`\d{8}|\d{6}|\d\d[./-]\d\d`;
const DATE_PATTERNS = [...DISTINCT_FORMS, LABELLED_FORM].map((form) => ({
  pattern: new RegExp(String.raw`(?<!\d[.,/]?)(?:${form})(?!\d|[.,]\d)`, 'g'),
  needsLabel: form === LABELLED_FORM,
}));
/** A word between two labels or dates shows that they are not printed as one block. */
const WORD = /[a-z]{3}/;
const MAX_GAP_LENGTH = 30;
/** A campaign's deadline or a regulation's date. */
const SENTENCE_CONTINUATION = /^.{0,5}\s?(?:tarih(?:li|ine|leri)|kadar)/;

type DateMatch = { date: LocalDate; needsLabel: boolean; startIndex: number; endIndex: number };

/** `labelKinds` are of the labels printed directly before the date, or before the block of dates that it is part of. */
export type PrintedDate = { date: LocalDate; labelKinds: ReadonlySet<DateLabelKind> };

function matchDates(text: string, today: LocalDate): DateMatch[] {
  return DATE_PATTERNS.flatMap(({ pattern, needsLabel }) =>
    [...text.matchAll(pattern)].flatMap((match) => {
      const date = parseExpiryDate(match[0], today)?.date;
      const endIndex = match.index + match[0].length;
      if (!date || Math.abs(countDaysBetween(today, date)) > MAX_DISTANCE_DAYS) return [];
      if (SENTENCE_CONTINUATION.test(text.slice(endIndex, endIndex + MAX_GAP_LENGTH))) return [];
      return { date, needsLabel, startIndex: match.index, endIndex };
    }),
  );
}

export function findPrintedDates(text: string, labels: DateLabel[], today: LocalDate): PrintedDate[] {
  const matches = [...labels, ...matchDates(text, today)].sort(
    (first, second) => first.startIndex - second.startIndex,
  );
  const dates: PrintedDate[] = [];
  let labelKinds = new Set<DateLabelKind>();
  let previous: DateLabel | DateMatch | undefined;
  for (const match of matches) {
    if (previous && match.startIndex < previous.endIndex) continue;
    const gap = text.slice(previous?.endIndex, match.startIndex);
    const followsLabel = previous !== undefined && 'kind' in previous;
    if (gap.length > MAX_GAP_LENGTH || WORD.test(gap)) labelKinds = new Set();
    // A number after a lot label is the lot, so the label does not apply to what follows.
    if (labelKinds.size === 1 && labelKinds.has('lot') && (!followsLabel || /\d/.test(gap)))
      labelKinds = new Set();

    if ('kind' in match) {
      labelKinds = new Set([...(followsLabel ? labelKinds : []), match.kind]);
    } else if (!match.needsLabel || (followsLabel && labelKinds.size > 0 && !/[a-z\d]/.test(gap))) {
      dates.push({ date: match.date, labelKinds });
    }
    previous = match;
  }
  return dates;
}
