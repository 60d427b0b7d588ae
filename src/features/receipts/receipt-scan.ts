import { router } from 'expo-router';
import type { LocalDate } from '../../domain/calendar/local-date';
import { parseReceiptPhotos } from '../../domain/receipt/parse-receipt';
import type { Receipt } from '../../domain/receipt/receipt';
import { receiptStrings } from '../../i18n/receipts';
import { openTextCapture } from '../text-capture';

// A receipt is too large for a route parameter.
let scannedReceipt: Receipt | null = null;

/** Opens the camera, and then the review screen. The camera stays open for more photos until a total is read. */
export function openReceiptScan(today: LocalDate): void {
  openTextCapture<Receipt>({
    instruction: receiptStrings.instruction,
    aspectRatio: 0.7,
    parsePhotos(photos) {
      const receipt = parseReceiptPhotos(photos, today);
      const { totalKurus, isRefund, date, items } = receipt;
      return totalKurus !== null || isRefund || date !== null || items.length > 0 ? receipt : null;
    },
    needsAnotherPhoto: (receipt) => receipt.totalKurus === null && !receipt.isRefund,
    onCaptured(receipt) {
      scannedReceipt = receipt;
      router.navigate('/review-receipt');
    },
  });
}

export function getScannedReceipt(): Receipt | null {
  return scannedReceipt;
}

export function clearScannedReceipt(receipt: Receipt | null): void {
  if (scannedReceipt === receipt) scannedReceipt = null;
}
