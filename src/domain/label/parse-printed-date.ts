import type { LocalDate } from '../calendar/local-date';
import { buildRows } from '../ocr/build-rows';
import { repairCharacters } from '../ocr/repair-text';
import type { TextLine } from '../ocr/text-line';
import { compareCodeUnits } from '../text/compare-text';
import { normalizeSearchText } from '../text/normalize-search-text';
import { type DateLabel, findDateLabels } from './find-date-labels';
import { findPrintedDates, type PrintedDate } from './find-printed-dates';

const EXPIRY_KINDS = ['useBy', 'bestBefore'] as const;

type ExpiryKind = (typeof EXPIRY_KINDS)[number];

function readText(lines: readonly TextLine[]): string {
  return buildRows(lines)
    .map((row) => normalizeSearchText(repairCharacters(row.map((line) => line.text).join(' '))))
    .join('\n')
    .replace(/(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/g, '0');
}

function hasExpiryLabel({ labelKinds }: PrintedDate): boolean {
  return EXPIRY_KINDS.some((kind) => labelKinds.has(kind));
}

/** The Turkish label is the legal one: packs translate TETT as both `BBE` and `EXP`. */
function findExpiryKind(labels: DateLabel[]): ExpiryKind | null {
  const listKinds = (isTurkish: boolean) =>
    EXPIRY_KINDS.filter((kind) =>
      labels.some((label) => label.kind === kind && label.isTurkish === isTurkish),
    );
  const turkishKinds = listKinds(true);
  const [kind = null, otherKind] = turkishKinds.length > 0 ? turkishKinds : listKinds(false);
  return otherKind ? null : kind;
}

/** The latest date that was read can still be the production date, when the expiry date was not read. */
function canBeProductionDate(latest: PrintedDate, dates: PrintedDate[], today: LocalDate): boolean {
  const isInFuture = latest.date > today;
  const hasEarlierDate = dates.some(({ date }) => date < latest.date);
  if (!latest.labelKinds.has('production')) return !hasExpiryLabel(latest) && !isInFuture && !hasEarlierDate;
  if (hasExpiryLabel(latest)) return !isInFuture && !hasEarlierDate;
  // Dates are sprayed on after their labels are printed, and can land one row off.
  return !(isInFuture && hasEarlierDate);
}

/** Reads the expiry date from a photo of a package. `kind` is `null` unless the photo shows a label of one kind. */
export function parsePrintedDate(
  lines: readonly TextLine[],
  today: LocalDate,
): { date: LocalDate; kind: ExpiryKind | null } | null {
  const text = readText(lines);
  const labels = findDateLabels(text);
  const dates = findPrintedDates(text, labels, today)
    .filter(({ labelKinds }) => !(labelKinds.size === 1 && labelKinds.has('lot')))
    .sort((first, second) => compareCodeUnits(second.date, first.date));

  // Beside a production date, the order of the two dates is more reliable than the position of their labels.
  const hasProductionLabel = labels.some(({ kind }) => kind === 'production');
  const expiry = (hasProductionLabel ? undefined : dates.find(hasExpiryLabel)) ?? dates[0];
  if (!expiry || canBeProductionDate(expiry, dates, today)) return null;
  return { date: expiry.date, kind: findExpiryKind(labels) };
}
