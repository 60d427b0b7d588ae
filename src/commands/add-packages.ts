import type { LocalDate } from '../domain/calendar/local-date';
import { MAX_PACKAGE_COUNT } from '../domain/limits';
import { deriveGramsPerPiece } from '../domain/product/product';
import { convertQuantity, type Quantity } from '../domain/quantity/quantity';
import type { Expiry } from '../domain/stock/expiry';
import { updateCalculatedNutriScore } from '../storage/projection/calculated-nutri-score';
import { getProduct, hasPackages } from '../storage/queries/products';
import { products } from '../storage/schema/products';
import { packages } from '../storage/schema/stock';
import { excludeFromUndo, insertRow, updateRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';
import { queueContribution } from './contribution-queue';
import { correctProduct, type ProductCorrection } from './correct-product';
import { ensureProduct, type ProductReference } from './ensure-product';

export type AddPackagesInput = {
  homeId: string;
  product: ProductReference;
  /** What the user entered about the product, such as the name of an unknown barcode. */
  correction?: ProductCorrection;
  /** Queues the product for the product database. */
  isContributed?: boolean;
  /** The size of one package. */
  size: Quantity;
  packageCount: number;
  expiry: Expiry | null;
  /** The price of one package. */
  priceKurus: number | null;
  purchasedOn: LocalDate;
};

/** The first package sets the product's unit. */
function initializeUnit(context: CommandContext, productId: string, size: Quantity): void {
  if (hasPackages(context.transaction, productId)) return;
  const { barcode, packageSize } = getProduct(context.transaction, productId);
  // Only a barcode fixes what one package holds. Three tomatoes do not weigh the usual kilo.
  const printedSize = barcode === null ? null : packageSize;
  updateRow(context, products, productId, {
    unit: size.unit,
    gramsPerPiece: deriveGramsPerPiece(printedSize, size) ?? undefined,
  });
  updateCalculatedNutriScore(context, productId);
}

export function addPackages(
  context: CommandContext,
  input: AddPackagesInput,
): { productId: string; packageIds: string[] } {
  const { homeId, size, packageCount, expiry, priceKurus, purchasedOn, correction = {} } = input;
  assertIntegerInRange('packageCount', packageCount, 1, MAX_PACKAGE_COUNT);
  assertIntegerInRange('priceKurus', priceKurus ?? 0, 0);

  // Undo keeps the product, its name and its unit, because later packages may depend on them.
  const productContext = excludeFromUndo(context);
  const productId = ensureProduct(productContext, input.product);
  correctProduct(productContext, { productId, correction });
  initializeUnit(productContext, productId, size);

  const { unit, gramsPerPiece } = getProduct(context.transaction, productId);
  const initialMilli = convertQuantity(size, unit, gramsPerPiece);
  if (initialMilli === null)
    throw new Error(`size.unit "${size.unit}" does not convert to the unit "${unit}" of "${productId}"`);
  assertIntegerInRange('initialMilli', initialMilli, 1);

  updateRow(context, products, productId, { lastPackageSize: size });
  const packageIds = Array.from({ length: packageCount }, () =>
    insertRow(context, packages, { homeId, productId, unit, initialMilli, expiry, priceKurus, purchasedOn }),
  );
  if (input.isContributed) queueContribution(context, productId);
  return { productId, packageIds };
}
