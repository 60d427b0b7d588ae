import type { LocalDate } from '../calendar/local-date';
import type { Product } from '../product/product';
import type { Quantity } from '../quantity/quantity';
import type { Expiry } from '../stock/expiry';

/** `manual` is whatever the user enters with the goods in hand: a scan, a sentence or Add Package. */
export const STOCKING_SOURCES = ['manual', 'list', 'receipt'] as const;

export type StockingSource = (typeof STOCKING_SOURCES)[number];

export type DraftProductReference = { kind: 'stored'; productId: string } | { kind: 'name'; name: string };

export type ReceiptLine = {
  /** As printed. */
  name: string;
  /** The price of one package, or of `looseAmount`. */
  priceKurus: number;
  /** The whole amount of goods that are sold by weight or by the piece. */
  looseAmount: Quantity | null;
};

/** One product on its way into the pantry, from a scan, a receipt, the list or a sentence. */
export type StockingDraft = {
  /** Unique within a batch. */
  id: string;
  product: DraftProductReference;
  /** The size of one package. `null` follows the product's usual size, which a lookup can still change. */
  size: Quantity | null;
  /** The piece size that the user entered in order to convert `size`. */
  gramsPerPiece: number | null;
  /** 0 skips the draft. */
  packageCount: number;
  /** The date that the user entered. */
  expiry: Expiry | null;
  /** Whether the estimated date applies while `expiry` is `null`. */
  usesEstimate: boolean;
  /** Set when the user says that similar packages of the same day are another purchase. */
  isSeparatePurchase: boolean;
  /** `barcode` is as scanned, with the weight of weighed goods. */
  scan: { barcode: string; scannedOn: LocalDate } | null;
  receiptLine: ReceiptLine | null;
};

/** What stocking needs to know of a product, which may not be stored yet. */
export type StockingProduct = Pick<
  Product,
  | 'id'
  | 'barcode'
  | 'genericFoodId'
  | 'name'
  | 'hasName'
  | 'brand'
  | 'category'
  | 'nutriScore'
  | 'isNutriScoreCalculated'
  | 'packageSize'
  | 'lastPackageSize'
  | 'gramsPerPiece'
> & {
  /** `null` until the first package sets it. */
  stockedUnit: Product['unit'] | null;
};

export function createDraft(
  values: Pick<StockingDraft, 'id' | 'product'> & Partial<StockingDraft>,
): StockingDraft {
  return {
    size: null,
    gramsPerPiece: null,
    packageCount: 1,
    expiry: null,
    usesEstimate: true,
    isSeparatePurchase: false,
    scan: null,
    receiptLine: null,
    ...values,
  };
}

/** Returns what a package of `size` cost according to `line`. */
export function getPackagePriceKurus({ priceKurus, looseAmount }: ReceiptLine, size: Quantity): number {
  if (looseAmount?.unit !== size.unit) return priceKurus;
  return Math.round((priceKurus * size.amountMilli) / looseAmount.amountMilli);
}
