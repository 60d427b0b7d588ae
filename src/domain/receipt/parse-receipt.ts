import type { LocalDate } from '../calendar/local-date';
import type { TextLine } from '../ocr/text-line';
import { findDate, findReceiptNumber, findTime } from './find-identifiers';
import { findMerchant } from './find-merchant';
import { findTotal, isRefundReceipt } from './find-total';
import { inferLabels } from './infer-labels';
import { listJoinedRows } from './join-photos';
import { readItems } from './read-items';
import { readRows, type ReceiptRow } from './read-rows';
import { type Receipt, sumPricesKurus } from './receipt';
import { reconcileItems } from './reconcile-items';
import { splitSections } from './split-sections';

function readAmounts(rows: ReceiptRow[]) {
  const sections = splitSections(inferLabels(rows));
  const drafts = readItems(sections.itemRows);
  const itemSumKurus = sumPricesKurus(drafts);
  return { sections, drafts, itemSumKurus, totalKurus: findTotal(sections, itemSumKurus) };
}

function isItemSumEqualToTotal(rows: ReceiptRow[]): boolean {
  const { itemSumKurus, totalKurus } = readAmounts(rows);
  return itemSumKurus === totalKurus;
}

function parseRows(rows: ReceiptRow[], today: LocalDate): Receipt {
  const { sections, drafts, itemSumKurus, totalKurus } = readAmounts(rows);
  return {
    totalKurus,
    isRefund: isRefundReceipt(sections, itemSumKurus),
    date: findDate(rows, today),
    time: findTime(rows),
    receiptNumber: findReceiptNumber(sections.itemRows),
    merchantName: findMerchant(rows),
    items: reconcileItems(drafts, totalKurus),
  };
}

/** Reads a Turkish cash register receipt or e-Arşiv invoice. A date after `today` is treated as misread. */
export function parseReceipt(lines: readonly TextLine[], today: LocalDate): Receipt {
  return parseRows(readRows(lines), today);
}

/** Reads one receipt from `photos`, which run from its top to its bottom and may overlap. */
export function parseReceiptPhotos(photos: readonly (readonly TextLine[])[], today: LocalDate): Receipt {
  const candidates = listJoinedRows(photos.map(readRows));
  // Equal rows on both sides of a join are an overlap or an item bought twice. Only the total tells which.
  return parseRows(candidates.find(isItemSumEqualToTotal) ?? candidates[0] ?? [], today);
}
