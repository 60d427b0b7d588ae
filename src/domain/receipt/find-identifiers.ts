import type { LocalDate } from '../calendar/local-date';
import { parseDateInput } from '../calendar/parse-date';
import { DIGIT_OR_LOOK_ALIKE as DIGIT, repairDigits } from '../ocr/repair-text';
import type { ReceiptRow } from './read-rows';

const SEPARATOR = ' ?[.,/-] ?';
/** A four-digit year can run into the time that follows it. */
const DAY_FIRST_DATE = new RegExp(
  String.raw`(?<!\d[.,/-]?)(${DIGIT}{2}|\d)${SEPARATOR}(${DIGIT}{2}|\d(?=[./]20\d\d))${SEPARATOR}(2${DIGIT}{3}|\d\d(?![\d./]))`,
  'g',
);
const YEAR_FIRST_DATE = /(?<!\d)(20\d\d)[./-](\d\d)[./-](\d\d)/g;
/** `parseDateInput` rejects a word that is not a month. */
const MONTH_NAME_DATE = /(?<!\d)(\d\d?)[ -]([a-z]{3,7})[ -](20\d\d)/g;
/** Deadlines for returns and campaigns, and software versions that look like dates. */
const OTHER_DATE_CONTEXT = /kadar|gecerli|\bson\b|iade|degisim|kampanya|\b[vu]er\b|versiyon/;

const TIME = /(?<!\d:?)([01]\d|2[0-3]) ?: ?([0-5]\d)(?!\d)/;
const LABELLED_TIME = /(?:saat[ :.]{0,4}|[./-]20\d\d[ -]{0,3})([01]\d|2[0-3])[ :.]{1,3}([0-5]\d)(?!\d)/;

const NUMBER = String.raw`n[o0][ :.]{0,4}([\do]{1,8})(?![\d:])`;
/** In order of preference. The bank's slip also has a `Sıra No`, so only the rows above the summary are searched. */
const RECEIPT_NUMBER_PATTERNS = [
  new RegExp(String.raw`f[il1t]?[s5] ?${NUMBER}`),
  new RegExp(String.raw`(?:s[il1]ra|\d:\d\d) ?${NUMBER}`),
];

function parsePastDate(day: string, month: string, year: string, today: LocalDate): LocalDate[] {
  const result = parseDateInput(`${day}.${month}.${year}`, today, 'past');
  return result.isValid ? [result.value.date] : [];
}

/** Returns the day, month and year of each date in the row. */
function listPrintedDates({ foldedText }: ReceiptRow): string[][] {
  const numericDates = [...foldedText.replace(YEAR_FIRST_DATE, '$3.$2.$1').matchAll(DAY_FIRST_DATE)];
  return [
    ...numericDates.map((match) => match.slice(1).map(repairDigits)),
    ...[...foldedText.matchAll(MONTH_NAME_DATE)].map((match) => match.slice(1)),
  ];
}

/** Returns the date printed most often, and of those the first. */
export function findDate(rows: ReceiptRow[], today: LocalDate): LocalDate | null {
  const printedDates = rows
    .filter(({ foldedText }) => !OTHER_DATE_CONTEXT.test(foldedText))
    .flatMap(listPrintedDates);
  const validDates = printedDates.flatMap(([day = '', month = '', year = '']) =>
    parsePastDate(day, month, year, today),
  );
  // Two digits can only be zeros, whatever was read: the second of the year, and the first of March to September.
  const dates =
    validDates.length > 0
      ? validDates
      : printedDates.flatMap(([day = '', month = '', year = '']) =>
          year.length === 4
            ? parsePastDate(day, month.replace(/^[2-9]([3-9])$/, '0$1'), year.slice(2), today)
            : [],
        );

  const countByDate = new Map<LocalDate, number>();
  for (const date of dates) countByDate.set(date, (countByDate.get(date) ?? 0) + 1);
  return [...countByDate].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null;
}

function findFirstMatch(rows: ReceiptRow[], patterns: RegExp[]): RegExpExecArray | null {
  for (const pattern of patterns) {
    const row = rows.find(({ foldedText }) => pattern.test(foldedText));
    if (row) return pattern.exec(row.foldedText);
  }
  return null;
}

export function findTime(rows: ReceiptRow[]): string | null {
  const match = findFirstMatch(rows, [LABELLED_TIME, TIME]);
  return match && `${match[1]}:${match[2]}`;
}

export function findReceiptNumber(rowsAboveSummary: ReceiptRow[]): string | null {
  const digits = findFirstMatch(rowsAboveSummary, RECEIPT_NUMBER_PATTERNS)?.[1] ?? '';
  return repairDigits(digits).replace(/^0+/, '') || null;
}
