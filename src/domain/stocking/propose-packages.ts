import { findGenericFood } from '../catalogue/generic-foods';
import { MAX_PACKAGE_COUNT } from '../limits';
import type { Category } from '../product/category';
import { convertQuantity, MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';
import type { ShoppingAmount } from '../shopping/parse-shopping-amount';
import type { StockingDraft, StockingProduct } from './stocking-draft';

const ONE_PIECE: Quantity = { amountMilli: MILLI_PER_UNIT, unit: 'pcs' };
/** In these categories a bare number counts pieces (`3 limon`), and in the others packages (`3 süt`). */
const LOOSE_CATEGORIES: Category[] = ['produce', 'meat', 'bakery'];
/** Labels for a part of a package. */
const PIECE_LABELS = ['baş', 'somun', 'rulo', 'dilim', 'tablet', 'kapsül'];
const BUNCH_LABELS = ['demet', 'bağ'];

type ProposedPackages = Pick<StockingDraft, 'size' | 'packageCount'>;

/** Returns the size to propose when nothing names an amount. */
export function getUsualSize(product: Pick<StockingProduct, 'lastPackageSize' | 'packageSize'>): Quantity {
  return product.lastPackageSize ?? product.packageSize ?? ONE_PIECE;
}

/** Without a barcode the last size is a whole purchase: after `2 litre süt`, `3 süt` is still three litres. */
export function getSinglePackageSize(product: StockingProduct): Quantity {
  const { barcode, packageSize, stockedUnit, gramsPerPiece } = product;
  if (barcode !== null || packageSize === null) return getUsualSize(product);
  const isConvertible = convertQuantity(packageSize, stockedUnit ?? packageSize.unit, gramsPerPiece) !== null;
  return isConvertible ? packageSize : getUsualSize(product);
}

/** People buy milk by the kilo. Without a density the quantity stays as it is. */
export function convertByDensity(quantity: Quantity, product: StockingProduct): Quantity {
  const unit = product.stockedUnit ?? getUsualSize(product).unit;
  const gramsPerMl = findGenericFood(product.genericFoodId ?? '')?.gramsPerMl;
  if (!gramsPerMl || unit === 'pcs' || quantity.unit === 'pcs' || unit === quantity.unit) return quantity;
  const amountMilli = unit === 'g' ? quantity.amountMilli * gramsPerMl : quantity.amountMilli / gramsPerMl;
  return { amountMilli: Math.round(amountMilli / MILLI_PER_UNIT) * MILLI_PER_UNIT, unit };
}

function isPackageCount(count: number): boolean {
  return Number.isInteger(count) && count >= 1 && count <= MAX_PACKAGE_COUNT;
}

function proposeMeasuredPackages(quantity: Quantity, product: StockingProduct): ProposedPackages {
  const packageSize = getSinglePackageSize(product);
  const packageCount = quantity.amountMilli / packageSize.amountMilli;
  return product.barcode !== null && packageSize.unit === quantity.unit && isPackageCount(packageCount)
    ? { size: packageSize, packageCount }
    : { size: convertByDensity(quantity, product), packageCount: 1 };
}

function countsPieces(unitLabel: string | null, product: StockingProduct): boolean {
  const isCountedProduct = getSinglePackageSize(product).unit === 'pcs';
  if (unitLabel !== null) {
    return PIECE_LABELS.includes(unitLabel) || (isCountedProduct && BUNCH_LABELS.includes(unitLabel));
  }
  return isCountedProduct || (product.barcode === null && LOOSE_CATEGORIES.includes(product.category));
}

/** Returns the pieces in the product's unit, or unchanged when their size is unknown. */
function convertPieces({ quantity, unitLabel }: ShoppingAmount, product: StockingProduct): Quantity {
  const isSliced = unitLabel === 'dilim';
  const unit = isSliced ? 'g' : (product.stockedUnit ?? getUsualSize(product).unit);
  const gramsPerSlice = findGenericFood(product.genericFoodId ?? '')?.gramsPerSlice ?? null;
  const amountMilli = convertQuantity(quantity, unit, isSliced ? gramsPerSlice : product.gramsPerPiece);
  return amountMilli === null ? quantity : { amountMilli, unit };
}

/** Turns an amount as people say it (`2 kilo`, `3 paket`, `15`) into packages of `product`. */
export function proposePackages(amount: ShoppingAmount | null, product: StockingProduct): ProposedPackages {
  if (amount === null) return { size: null, packageCount: 1 };
  if (amount.quantity.unit !== 'pcs') return proposeMeasuredPackages(amount.quantity, product);
  if (countsPieces(amount.unitLabel, product))
    return { size: convertPieces(amount, product), packageCount: 1 };

  const size = getSinglePackageSize(product);
  const count = amount.quantity.amountMilli / MILLI_PER_UNIT;
  if (isPackageCount(count)) return { size, packageCount: count };
  return { size: { ...size, amountMilli: Math.round(size.amountMilli * count) }, packageCount: 1 };
}
