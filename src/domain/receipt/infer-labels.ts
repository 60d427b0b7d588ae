import { sumBy } from '../collections/sum';
import type { LabelKind } from './classify-label';
import { isDiscountRow } from './read-items';
import type { ReceiptRow } from './read-rows';
import { isPossibleVat } from './vat';

const SURCHARGE_WORD = /servis|kuver|garsoniye|teslimat|kargo/;

type InferredLabels = [ReceiptRow | undefined, LabelKind][];

function isTotalLabel({ labelKind }: ReceiptRow): boolean {
  return labelKind === 'total' || labelKind === 'grandTotal';
}

function isBareLabel(row: ReceiptRow | undefined): boolean {
  return row !== undefined && row.labelKind !== null && row.priceKurus === null;
}

function isBareAmount(row: ReceiptRow | undefined): boolean {
  return row?.name === '' && row.priceKurus !== null;
}

/** Gives a row the label of the row above: an amount below its label, or `TOPLAM` below a points heading. */
function inheritLabels(rows: ReceiptRow[]): ReceiptRow[] {
  return rows.map((row, index) => {
    const labelRow = rows[index - 1];
    if (!labelRow || !isBareLabel(labelRow)) return row;
    // In a run of labels or of amounts, the neighbor belongs to another row.
    const isLabelsAmount =
      isBareAmount(row) && !isBareLabel(rows[index - 2]) && !isBareAmount(rows[index + 1]);
    const isPointsTotal = isTotalLabel(row) && !row.hasStar && labelRow.foldedText.includes('puan');
    return isLabelsAmount || isPointsTotal ? { ...row, labelKind: labelRow.labelKind } : row;
  });
}

function getAdjustmentKurus(row: ReceiptRow): number {
  const kurus = Math.abs(row.priceKurus ?? 0);
  if (row.labelKind === 'vatTotal' || SURCHARGE_WORD.test(row.foldedText)) return kurus;
  return isDiscountRow(row) ? -kurus : 0;
}

/** A total is a subtotal when the VAT, surcharges and discounts below it lead to the next total. */
function relabelSubtotals(rows: ReceiptRow[]): ReceiptRow[] {
  const totalIndexes = rows.flatMap((row, index) =>
    isTotalLabel(row) && row.priceKurus !== null ? index : [],
  );
  const subtotalIndexes = new Set(
    totalIndexes.filter((rowIndex, index) => {
      const [totalRow, ...adjustmentRows] = rows.slice(rowIndex, totalIndexes[index + 1]);
      const nextTotalRow = rows[rowIndex + adjustmentRows.length + 1];
      const adjustmentKurus = sumBy(adjustmentRows, (row) => getAdjustmentKurus(row));
      return (
        adjustmentKurus !== 0 && (totalRow?.priceKurus ?? 0) + adjustmentKurus === nextTotalRow?.priceKurus
      );
    }),
  );
  return rows.map((row, index) => (subtotalIndexes.has(index) ? { ...row, labelKind: 'subtotal' } : row));
}

/**
 * The total is the largest amount that repeats, usually as the two rows after the VAT.
 * Labelled as a payment alone, it is accepted only when the items or the VAT confirm it.
 */
function inferSummaryLabels(rows: ReceiptRow[]): InferredLabels {
  const pricedRows = rows.filter(
    (row) => row.priceKurus && row.vatPercent === null && row.labelKind !== 'notice',
  );
  const prices = pricedRows.map((row) => row.priceKurus ?? 0).sort((first, second) => second - first);
  const totalKurus = prices.find((kurus, index) => kurus === prices[index + 1]);
  if (totalKurus === undefined) return [];

  const totalRows = pricedRows.filter((row) => row.priceKurus === totalKurus);
  const isCertain =
    rows.some(isTotalLabel) && totalKurus === prices[0] && totalRows.filter(isBareAmount).length >= 2;
  const vatIndex = pricedRows.findIndex(
    (row, index) =>
      isPossibleVat(row.priceKurus ?? 0, totalKurus) &&
      [1, 2].every((offset) => pricedRows[index + offset]?.priceKurus === totalKurus),
  );
  const [totalRow, paymentRow] = vatIndex >= 0 ? pricedRows.slice(vatIndex + 1) : totalRows.slice(1);
  if (vatIndex < 0 && !isCertain) return [];
  return [
    [pricedRows[vatIndex], 'vatTotal'],
    [totalRow, isCertain && paymentRow ? 'grandTotal' : 'card'],
    [paymentRow, 'card'],
  ];
}

/** Labels the summary rows whose own labels are illegible or were recognized apart from their amounts. */
export function inferLabels(printedRows: ReceiptRow[]): ReceiptRow[] {
  const rows = relabelSubtotals(inheritLabels(printedRows));
  if (rows.some((row) => isTotalLabel(row) && row.priceKurus !== null)) return rows;

  const kindByRow = new Map(inferSummaryLabels(rows));
  return rows.map((row) => ({ ...row, labelKind: kindByRow.get(row) ?? row.labelKind }));
}
