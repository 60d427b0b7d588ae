import { classifyProductName } from '../catalogue/classify-product-name';
import { groupBy } from '../collections/group-by';
import { sumBy } from '../collections/sum';
import { getItemKey } from '../expenses/categorize-receipt';
import { MAX_NAME_LENGTH, MAX_PACKAGE_COUNT } from '../limits';
import { normalizeNameCase } from '../open-food-facts/normalize-name-case';
import { MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';
import { type ReceiptItem, sumPricesKurus } from '../receipt/receipt';
import { convertByDensity, getSinglePackageSize, proposePackages } from './propose-packages';
import { findPrintedSize, listNameWords } from './receipt-name';
import {
  createDraft,
  type DraftProductReference,
  type StockingDraft,
  type StockingProduct,
} from './stocking-draft';

/** A food that is usually bought in at least this many pieces, such as eggs, is sold as a pack. */
const MIN_PACK_MILLI = 6 * MILLI_PER_UNIT;

type PrintedItem = Pick<ReceiptItem, 'name' | 'kind' | 'quantity' | 'priceKurus'>;
type Purchase = { id: string; name: string; quantity: Quantity; totalKurus: number };

type ProductResolver = {
  /** Returns what the user chose for this name on an earlier receipt. */
  findCorrection(name: string): { productId: string; size: Quantity | null } | null;
  matchName(name: string): DraftProductReference | null;
  getProduct(reference: DraftProductReference): StockingProduct;
};

/** Joins the rows of one product, and leaves out bags, discounts and rows without a name. */
function listPurchases(items: PrintedItem[]): Purchase[] {
  const rows = items
    .filter(
      ({ kind, name, priceKurus }) => kind === 'product' && priceKurus >= 0 && listNameWords(name).length > 0,
    )
    .map((item) => ({
      ...item,
      quantity: item.quantity ?? { amountMilli: MILLI_PER_UNIT, unit: 'pcs' as const },
    }));
  const groups = groupBy(rows, ({ name, quantity }) => `${getItemKey(name)}:${quantity.unit}`);
  return [...groups].flatMap(([id, group]) => {
    const [firstRow] = group;
    if (!firstRow) return [];
    const amountMilli = sumBy(group, (row) => row.quantity.amountMilli);
    const quantity = { amountMilli, unit: firstRow.quantity.unit };
    return { id, name: firstRow.name, quantity, totalKurus: sumPricesKurus(group) };
  });
}

function proposePurchasedPackages(
  { name, quantity }: Purchase,
  product: StockingProduct,
  correctedSize: Quantity | null,
): Pick<StockingDraft, 'size' | 'packageCount'> {
  if (quantity.unit !== 'pcs') return { size: convertByDensity(quantity, product), packageCount: 1 };

  const count = quantity.amountMilli / MILLI_PER_UNIT;
  const usualSize = getSinglePackageSize(product);
  const isCounted = usualSize.unit === 'pcs';
  const printedSize = findPrintedSize(name, { prefersPieces: isCounted });
  const size = correctedSize ?? (printedSize && convertByDensity(printedSize, product));
  if (size && Number.isInteger(count) && count <= MAX_PACKAGE_COUNT) return { size, packageCount: count };
  if (size) return { size: { ...size, amountMilli: Math.round(size.amountMilli * count) }, packageCount: 1 };

  // A single row of loose produce is more often an unread weight than one piece.
  const isSoldByPiece = isCounted
    ? product.barcode === null && usualSize.amountMilli < MIN_PACK_MILLI
    : product.category === 'produce' && count > 1;
  return proposePackages({ quantity, unitLabel: isSoldByPiece ? null : 'paket' }, product);
}

/** An item that is no known kind of household good, such as a department's name, starts as skipped. */
export function createReceiptDrafts(items: PrintedItem[], resolver: ProductResolver): StockingDraft[] {
  return listPurchases(items).map((purchase) => {
    const { id, name, quantity, totalKurus } = purchase;
    const correction = resolver.findCorrection(name);
    const match: DraftProductReference | null = correction
      ? { kind: 'stored', productId: correction.productId }
      : resolver.matchName(name);
    const product = match ?? { kind: 'name', name: normalizeNameCase(name.slice(0, MAX_NAME_LENGTH)) };
    const { size, packageCount } = proposePurchasedPackages(
      purchase,
      resolver.getProduct(product),
      correction?.size ?? null,
    );
    const countsPackages = quantity.unit === 'pcs' && quantity.amountMilli === packageCount * MILLI_PER_UNIT;
    return createDraft({
      id,
      product,
      size,
      packageCount: match || classifyProductName(name) !== 'other' ? packageCount : 0,
      receiptLine: {
        name,
        priceKurus: Math.round(totalKurus / packageCount),
        looseAmount: countsPackages ? null : size,
      },
    });
  });
}
