import { sumNumbers } from '../collections/sum';
import { isWithinEditDistance } from '../ocr/edit-distance';
import type { LabelKind } from './classify-label';
import { isVatTableRow } from './read-items';
import type { ReceiptRow } from './read-rows';
import { hasRefundTitle } from './refund-title';
import type { ReceiptSections } from './split-sections';
import { isPossibleVat, isVatOfSingleRate } from './vat';

const SMALLEST_BANKNOTE_KURUS = 500;

/** The amounts that each independent part of the receipt gives for the total. */
type Evidence = Record<'totalRow' | 'payments' | 'slip' | 'items' | 'vatTable', number[]>;

function listPrices(rows: ReceiptRow[], kind: LabelKind | null): number[] {
  return rows.flatMap((row) =>
    row.labelKind === kind && row.priceKurus && !isVatTableRow(row) ? Math.abs(row.priceKurus) : [],
  );
}

/** A VAT table has a row for each rate, with the gross amount or with the net amount beside the VAT. */
function sumVatTable(rows: ReceiptRow[]): number {
  const grossAmounts = rows.filter(isVatTableRow).map(({ amountsKurus }) => {
    const vatKurus = Math.min(...amountsKurus);
    const largestKurus = Math.max(...amountsKurus);
    const isNet =
      !isVatOfSingleRate(vatKurus, largestKurus) && isVatOfSingleRate(vatKurus, largestKurus + vatKurus);
    return isNet ? largestKurus + vatKurus : largestKurus;
  });
  return sumNumbers(grossAmounts);
}

/** Payment rows are either the parts of a split payment or one payment printed again. */
function listPaidAmounts(summaryRows: ReceiptRow[], printedKurus: number | undefined): number[] {
  const [changeKurus = 0] = listPrices(summaryRows, 'change');
  const cardPayments = listPrices(summaryRows, 'card');
  const cashPayments = listPrices(summaryRows, 'cash');
  const paidKurus = sumNumbers([...cardPayments, ...cashPayments]) - changeKurus;
  // Points, vouchers and wallets have too many names to list, so they are recognized by paying the remainder.
  const otherPayments = [...listPrices(summaryRows, 'notice'), ...listPrices(summaryRows, null)];
  const isRemainderPaid = paidKurus > 0 && otherPayments.some((kurus) => paidKurus + kurus === printedKurus);
  if (printedKurus !== undefined && (paidKurus === printedKurus || isRemainderPaid)) return [printedKurus];
  return cashPayments.length > 0 ? [paidKurus] : [paidKurus, ...cardPayments];
}

function collectEvidence({ itemRows, summaryRows }: ReceiptSections, itemSumKurus: number): Evidence {
  const rows = [...itemRows, ...summaryRows];
  const hasGrandTotal = summaryRows.some(({ labelKind }) => labelKind === 'grandTotal');
  const totals = listPrices(summaryRows, 'total');
  const subtotals = [...listPrices(rows, 'subtotal'), ...(hasGrandTotal ? totals.slice(0, 1) : [])];
  const [discountKurus = 0] = listPrices(rows, 'discountTotal');
  const totalRow = (hasGrandTotal ? listPrices(summaryRows, 'grandTotal') : totals).slice(0, 1);
  return {
    totalRow,
    payments: listPaidAmounts(summaryRows, totalRow[0]),
    slip: [...totals.slice(1), ...listPrices(summaryRows, 'slip'), ...listPrices(summaryRows, null)],
    items: [itemSumKurus, ...subtotals.map((kurus) => kurus - discountKurus)],
    vatTable: [sumVatTable(rows)],
  };
}

/** A total that nothing confirms is kept unless a card payment differs or a figure looks like its true reading. */
function isUncontradicted(totalKurus: number, evidence: Evidence, summaryRows: ReceiptRow[]): boolean {
  const banknoteAmounts = listPrices(summaryRows, 'cash').filter(
    (kurus) => kurus > totalKurus && kurus % SMALLEST_BANKNOTE_KURUS === 0,
  );
  const otherAmounts = Object.values(evidence)
    .flat()
    .filter((kurus) => kurus !== totalKurus && !banknoteAmounts.includes(kurus));
  return (
    listPrices(summaryRows, 'card').length + listPrices(summaryRows, 'slip').length === 0 &&
    !otherAmounts.some((kurus) => isWithinEditDistance(String(kurus), String(totalKurus), 1))
  );
}

/** Returns the amount that the most parts of the receipt agree on, or `null` when none stands out. */
function findAgreedTotal(sections: ReceiptSections, itemSumKurus: number): number | null {
  const evidence = collectEvidence(sections, itemSumKurus);
  const [vatKurus] = listPrices(sections.summaryRows, 'vatTotal');
  const sources = Object.values(evidence).map((amounts) => new Set(amounts));
  const countVotes = (kurus: number) =>
    sources.filter((source) => source.has(kurus)).length +
    Number(vatKurus !== undefined && isVatOfSingleRate(vatKurus, kurus));
  const [best, runnerUp] = [...new Set(Object.values(evidence).flat())]
    .filter((kurus) => kurus > 0)
    .map((kurus) => ({ kurus, voteCount: countVotes(kurus) }))
    .sort((first, second) => second.voteCount - first.voteCount);
  if (best && best.voteCount >= 2) return best.voteCount === runnerUp?.voteCount ? null : best.kurus;

  const [printedKurus] = evidence.totalRow;
  if (printedKurus === undefined || !isPossibleVat(vatKurus ?? 0, printedKurus)) return null;
  return isUncontradicted(printedKurus, evidence, sections.summaryRows) ? printedKurus : null;
}

/** A bank's slip that is photographed without its receipt has one amount. */
function findSlipTotal(rows: ReceiptRow[]): number | null {
  const prices = new Set(rows.flatMap((row) => (row.labelKind === 'notice' ? [] : (row.priceKurus ?? []))));
  const isSale = rows.some(({ foldedText }) => foldedText.includes('satis'));
  return prices.size === 1 && isSale ? (listPrices(rows, 'slip')[0] ?? null) : null;
}

/** Whether the title names a refund or a cancellation, or the items are the negative of the total. */
export function isRefundReceipt(sections: ReceiptSections, itemSumKurus: number): boolean {
  const rows = [...sections.itemRows, ...sections.summaryRows];
  if (hasRefundTitle(rows)) return true;
  return (
    itemSumKurus < 0 && (findAgreedTotal(sections, itemSumKurus) ?? findSlipTotal(rows)) === -itemSumKurus
  );
}

/** Returns the amount that was spent, or `null` when it is doubtful or the receipt is a refund. */
export function findTotal(sections: ReceiptSections, itemSumKurus: number): number | null {
  const rows = [...sections.itemRows, ...sections.summaryRows];
  const totalKurus = findAgreedTotal(sections, itemSumKurus) ?? findSlipTotal(rows);
  if (totalKurus === null || isRefundReceipt(sections, itemSumKurus)) return null;

  // A recognizer that reads the star as a digit can do so in several rows, which then agree.
  const startsWithMisreadStar =
    String(totalKurus).slice(1) === String(itemSumKurus) &&
    sections.itemRows.some(({ hasStar }) => hasStar) &&
    !rows.some(({ hasStar, priceKurus }) => hasStar && priceKurus === totalKurus);
  return startsWithMisreadStar ? null : totalKurus;
}
