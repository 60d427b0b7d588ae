import type { LocalDate } from '../calendar/local-date';
import { sumBy } from '../collections/sum';
import type { Quantity } from '../quantity/quantity';

export type ReceiptItem = {
  /** As printed. It is empty when only the price is legible. */
  name: string;
  /** The total of the row, negative for a discount. */
  priceKurus: number;
  kind: 'product' | 'discount' | 'bag';
  /** The count, weight or volume bought. Receipts print none for a single piece. */
  quantity: Quantity | null;
  /** Per piece, kilogram or litre. */
  unitPriceKurus: number | null;
  vatPercent: number | null;
};

/** An unread or doubtful value is `null`. */
export type Receipt = {
  totalKurus: number | null;
  /** A refund or a cancelled sale. It has no `totalKurus`. */
  isRefund: boolean;
  date: LocalDate | null;
  /** `HH:mm`. */
  time: string | null;
  /** Without leading zeros. Cash registers restart it every day. */
  receiptNumber: string | null;
  merchantName: string | null;
  /** They are complete only when their prices add up to `totalKurus`. */
  items: ReceiptItem[];
};

export function sumPricesKurus(items: readonly { priceKurus: number | null }[]): number {
  return sumBy(items, (item) => item.priceKurus ?? 0);
}
