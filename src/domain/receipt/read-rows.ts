import { buildRows } from '../ocr/build-rows';
import { repairCharacters, repairDigits } from '../ocr/repair-text';
import type { TextLine } from '../ocr/text-line';
import { normalizeSearchText } from '../text/normalize-search-text';
import { classifyLabel, type LabelKind } from './classify-label';
import { findAmounts } from './find-amounts';
import { findUnitPricing, type UnitPricing } from './find-unit-pricing';

/** A receipt is under 60 characters wide. The limit bounds the work of every pattern that reads a row. */
const MAX_ROW_LENGTH = 160;
const LINE_SEPARATOR = '  ';

const VAT_DIGITS = '([12][0o]|18|[0o]?[018])(?:[.,]0{0,2})?';
const VAT_RATE = new RegExp(String.raw`% ?${VAT_DIGITS}(?![\d.,])(?! [a-zçğıöşüİ]{2})`, 'gi');
/** The percent sign is read as a digit, a letter or nothing: `220`, `x20`, `Z.10`. */
const MISREAD_VAT_RATE = new RegExp(
  String.raw`(?: {2}[^a-wy ]{0,2}?| [xz*]| 2(?=[12]0|[01]8|01|1\.))${VAT_DIGITS}%?$`,
  'i',
);
const VAT_RATE_ROW = new RegExp(`^[%xz] ?${VAT_DIGITS}$`, 'i');
/** A thousands separator that was read as a space. In other rows, the first number can be a VAT rate. */
const SPACE_IN_TOTAL = /(?<=(?:toplam|tutar)[: ]{1,3}\d{1,3}) (?=\d{3}[.,])/i;
const WHOLE_LIRA = String.raw`(\d{1,3}\.\d{3}|\d{1,5})`;
const WHOLE_LIRA_PRICE = new RegExp(String.raw`(?<=\D )(?:₺${WHOLE_LIRA}|${WHOLE_LIRA} ?(?:TL|₺))$`);
/** A barcode or stock code, with the row number that an invoice prints before it. */
const LEADING_CODE = /^(?:\S{1,3} )?\S{0,4}\d{6,}#?/;

export type ReceiptRow = {
  text: string;
  foldedText: string;
  /** The text without quantity, VAT rate, price and codes; empty when no word remains. */
  name: string;
  labelKind: LabelKind | null;
  priceKurus: number | null;
  hasStar: boolean;
  /** Every number with two decimals, the price included. */
  amountsKurus: number[];
  vatPercent: number | null;
  unitPricing: UnitPricing | null;
};

function splitVatRate(label: string): { nameText: string; vatPercent: number | null } {
  const match = [...label.matchAll(VAT_RATE)].at(-1) ?? MISREAD_VAT_RATE.exec(label);
  if (!match) return { nameText: label, vatPercent: null };
  return { nameText: label.slice(0, match.index), vatPercent: Number(repairDigits(match[1] ?? '')) };
}

function cleanName(nameText: string): string {
  const name = nameText
    .replace(LEADING_CODE, '')
    .replace(/ +/g, ' ')
    .replace(/^[ *#:.-]+|[ *#:(·-]{1,8}$/g, '');
  return /[a-z]{2}/.test(normalizeSearchText(name)) ? name : '';
}

/** Text on the table behind the receipt can join a row, so each line of the row is tried by itself too. */
function findLabelKind(label: string): LabelKind | null {
  const parts = label.split(LINE_SEPARATOR);
  return classifyLabel(label) ?? (parts.length > 1 ? (parts.map(classifyLabel).find(Boolean) ?? null) : null);
}

function readRow(text: string): ReceiptRow {
  const { unitPricing = null, remainingText = text } = findUnitPricing(text) ?? {};
  const amounts = findAmounts(remainingText);
  const price = amounts.findLast(({ hasStar }) => hasStar) ?? amounts.findLast(({ isPrice }) => isPrice);
  const label = remainingText.slice(0, price?.startIndex).trimEnd();
  const { nameText, vatPercent } = splitVatRate(label);
  const labelKind = findLabelKind(nameText);
  const hasPrintedVatRate = vatPercent !== null && label.includes('%');
  return {
    text,
    foldedText: normalizeSearchText(text),
    name: cleanName(nameText),
    // A VAT rate marks an item, even one named `TOP` or `OYUN KARTI`.
    labelKind: hasPrintedVatRate && labelKind !== 'vatTotal' ? null : labelKind,
    priceKurus: price?.kurus ?? null,
    hasStar: price?.hasStar ?? false,
    amountsKurus: amounts.map(({ kurus }) => kurus),
    vatPercent,
    unitPricing,
  };
}

/** Without boxes, the VAT rate is a row of its own below the name. A run of rates cannot be assigned. */
function joinVatRateRows(texts: string[]): string[] {
  const isRate = (index: number) => VAT_RATE_ROW.test(texts[index] ?? '');
  const isSingleRate = (index: number) => isRate(index) && !isRate(index - 1) && !isRate(index + 1);
  return texts.flatMap((text, index) => {
    if (isSingleRate(index)) return [];
    return isSingleRate(index + 1) ? `${text}${LINE_SEPARATOR}${texts[index + 1]}` : text;
  });
}

export function readRows(lines: readonly TextLine[]): ReceiptRow[] {
  const texts = buildRows(lines).map((row) => {
    const text = row.map((line) => line.text.trim()).join(LINE_SEPARATOR);
    return repairCharacters(text)
      .replace(/\s{2,}|\t/g, LINE_SEPARATOR)
      .slice(0, MAX_ROW_LENGTH);
  });
  const rows = joinVatRateRows(texts).map((text) => readRow(text.replace(SPACE_IN_TOTAL, '')));
  // Beside prices with kuruş, a number without them has lost its decimal mark or belongs to an advertisement.
  if (rows.some(({ priceKurus }) => priceKurus !== null)) return rows;
  return rows.map((row) =>
    WHOLE_LIRA_PRICE.test(row.text) ? readRow(row.text.replace(WHOLE_LIRA_PRICE, '$1$2,00')) : row,
  );
}
