import type { LabelKind } from './classify-label';
import type { ReceiptRow } from './read-rows';

export type ReceiptSections = { itemRows: ReceiptRow[]; summaryRows: ReceiptRow[] };

function findPricedLabelIndex(rows: ReceiptRow[], kinds: (LabelKind | null)[]): number | null {
  const index = rows.findIndex(
    ({ labelKind, priceKurus }) => kinds.includes(labelKind) && priceKurus !== null,
  );
  return index < 0 ? null : index;
}

/** `itemRows` include the header. A subtotal does not end them, because discounts and more items can follow it. */
export function splitSections(rows: ReceiptRow[]): ReceiptSections {
  const summaryIndex =
    findPricedLabelIndex(rows, ['vatTotal', 'total', 'grandTotal', 'cash', 'slip']) ??
    findPricedLabelIndex(rows, ['card']) ??
    rows.length;
  return { itemRows: rows.slice(0, summaryIndex), summaryRows: rows.slice(summaryIndex) };
}
