import type { Quantity, Unit } from '../quantity/quantity';
import type { ConsumptionOutcome } from '../stock/consumption';
import type { Allergen } from './allergen';
import { type Category, isFoodCategory } from './category';
import type { ProductRecord } from './product-record';

/** A product with the user's corrections applied over its fetched values. */
export type Product = Omit<ProductRecord, 'barcode' | 'name' | 'category'> & {
  id: string;
  barcode: string | null;
  genericFoodId: string | null;
  /** The barcode stands in while `hasName` is false. */
  name: string;
  hasName: boolean;
  category: Category;
  /** Whether `nutriScore` was calculated on this device. */
  isNutriScoreCalculated: boolean;
  /** Whether any of `per100` is the catalogue's figure for this kind of food. */
  hasTypicalNutrients: boolean;
  /** What the record declares and the user has dismissed. */
  hiddenAllergens: Allergen[];
  /** The record's name and ingredient list, each when the user has replaced it. */
  replacedTexts: string[];
  /** The unit of every stored amount of this product. It is fixed while the product has packages. */
  unit: Unit;
  /** The size of one piece in grams, or in millilitres for a liquid. */
  gramsPerPiece: number | null;
  /** The size of the most recently stocked package. */
  lastPackageSize: Quantity | null;
  usualOutcome: Exclude<ConsumptionOutcome, 'discarded'> | null;
  /** When the product database last returned the record; `null` for a product known only on this device. */
  fetchedAtMs: number | null;
};

// Ids are derived from the barcode or the generic food, so that two phones agree on them.

export function getBarcodeProductId(barcode: string): string {
  return `barcode:${barcode}`;
}

export function getGenericProductId(genericFoodId: string): string {
  return `generic:${genericFoodId}`;
}

/** Whether the outcome is known without asking: the user has chosen one on this phone, or the product is no food. */
export function hasUsualOutcome(product: Pick<Product, 'usualOutcome' | 'category'>): boolean {
  return product.usualOutcome !== null || !isFoodCategory(product.category);
}

export function getDefaultOutcome(product: Pick<Product, 'usualOutcome' | 'category'>): ConsumptionOutcome {
  if (!isFoodCategory(product.category)) return 'used';
  return product.usualOutcome ?? 'eaten';
}

/** Returns the piece size that follows from two sizes of the same package, one in pieces and one in g or ml. */
export function deriveGramsPerPiece(firstSize: Quantity | null, secondSize: Quantity | null): number | null {
  const sizes = [firstSize, secondSize];
  const pieceSize = sizes.find((size) => size?.unit === 'pcs');
  const measuredSize = sizes.find((size) => size !== null && size.unit !== 'pcs');
  return pieceSize && measuredSize ? measuredSize.amountMilli / pieceSize.amountMilli : null;
}
