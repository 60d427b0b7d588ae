import { hasUnitPricingMark, matchesPrice, type UnitPricing } from './find-unit-pricing';
import type { ReceiptRow } from './read-rows';

const DISCOUNT_WORD = /(?:^|[^a-z])(?:[il1]nd[il1]r[il1]m(?!l)|ind\b|iskonto|kupon|iptal)/;
const SERIAL_NUMBER = /\d{8}/;

/** An item as read, before its price is checked against the total. */
export type ItemDraft = {
  name: string;
  priceKurus: number | null;
  vatPercent: number | null;
  unitPricing: UnitPricing | null;
  hasStar: boolean;
};

function isNameRow(row: ReceiptRow | undefined): row is ReceiptRow {
  if (!row || SERIAL_NUMBER.test(row.name)) return false;
  return row.name !== '' && row.priceKurus === null && row.labelKind === null;
}

function isNamelessPriceRow(row: ReceiptRow): boolean {
  return row.name === '' && row.priceKurus !== null && row.labelKind === null;
}

/** Joins items that span two rows. Invoices print the name below the figures, and cash registers above them. */
function joinNameRows(rows: ReceiptRow[]): ReceiptRow[] {
  const lastPriceIndex = rows.findLastIndex(isNamelessPriceRow);
  const isNameBelow = Boolean(rows[lastPriceIndex]?.unitPricing) && isNameRow(rows[lastPriceIndex + 1]);
  const joinedNameRows = new Set<ReceiptRow>();
  return rows
    .map((row, index) => {
      const nameRow = rows[isNameBelow ? index + 1 : index - 1];
      if (!isNamelessPriceRow(row) || !isNameRow(nameRow)) return row;
      joinedNameRows.add(nameRow);
      return {
        ...row,
        name: nameRow.name,
        foldedText: nameRow.foldedText,
        vatPercent: row.vatPercent ?? nameRow.vatPercent,
      };
    })
    .filter((row) => !joinedNameRows.has(row));
}

function isItemRow(row: ReceiptRow, previousRow: ReceiptRow | undefined): boolean {
  if (row.labelKind === 'notice') return (row.priceKurus ?? 0) < 0;
  // Before the summary, a word such as `KART` is part of a product's name.
  if (row.labelKind !== null && row.labelKind !== 'card') return false;
  const isIllegibleQuantityRow = !row.unitPricing && row.vatPercent === null && hasUnitPricingMark(row.text);
  if (isIllegibleQuantityRow) return false;
  if (row.priceKurus !== null) {
    return row.name !== '' || row.hasStar || row.vatPercent !== null || row.unitPricing !== null;
  }
  // An item whose price is illegible still has its VAT rate or the quantity row above it.
  const followsQuantityRow = Boolean(previousRow?.unitPricing) && previousRow?.priceKurus === null;
  return row.name !== '' && (followsQuantityRow || (row.vatPercent !== null && row.text.includes('%')));
}

export function isDiscountRow({ labelKind, foldedText }: ReceiptRow): boolean {
  return labelKind === 'discountTotal' || DISCOUNT_WORD.test(foldedText);
}

function createDraft(row: ReceiptRow): ItemDraft {
  const { name, priceKurus, vatPercent, unitPricing, hasStar } = row;
  return {
    name,
    priceKurus: priceKurus !== null && isDiscountRow(row) ? -Math.abs(priceKurus) : priceKurus,
    vatPercent,
    unitPricing,
    hasStar,
  };
}

/** A quantity row is usually above its item and sometimes below it. The arithmetic tells which. */
function attachUnitPricing(
  unitPricing: UnitPricing,
  above: ItemDraft | undefined,
  below: ItemDraft | undefined,
): void {
  const candidates = [below, above].filter((draft) => draft?.unitPricing === null);
  const draft =
    candidates.find((candidate) => matchesPrice(unitPricing, candidate?.priceKurus ?? null)) ?? below;
  if (draft) draft.unitPricing ??= unitPricing;
}

export function isVatTableRow(row: ReceiptRow): boolean {
  return row.amountsKurus.length >= 2 && (row.name === '' || row.foldedText.includes('kdv'));
}

export function readItems(itemRows: ReceiptRow[]): ItemDraft[] {
  const drafts: ItemDraft[] = [];
  const quantityRows: { unitPricing: UnitPricing; nextItemIndex: number }[] = [];
  const rows = joinNameRows(itemRows.filter((row) => !isVatTableRow(row)));
  const discountTotalRow = rows.find((row) => row.labelKind === 'discountTotal' && row.priceKurus !== null);
  for (const [index, row] of rows.entries()) {
    const isOnlyDiscount = row === discountTotalRow && drafts.every((draft) => (draft.priceKurus ?? 0) >= 0);
    if (isOnlyDiscount || isItemRow(row, rows[index - 1])) drafts.push(createDraft(row));
    else if (row.unitPricing)
      quantityRows.push({ unitPricing: row.unitPricing, nextItemIndex: drafts.length });
  }
  for (const { unitPricing, nextItemIndex } of quantityRows) {
    attachUnitPricing(unitPricing, drafts[nextItemIndex - 1], drafts[nextItemIndex]);
  }
  return drafts;
}
