import { deriveNamedProduct, NAMED_ID_PREFIX } from './named-product';
import { UNKNOWN_NUTRIENTS } from './nutrients';
import type { Product } from './product';

/** Completes `values` to a product without a row, a barcode or an ingredient list. */
export function createUnstoredProduct(values: Pick<Product, 'id' | 'name'> & Partial<Product>): Product {
  return {
    unit: 'pcs',
    per100: UNKNOWN_NUTRIENTS,
    gramsPerPiece: null,
    allergens: [],
    traces: [],
    ingredientsText: null,
    category: 'other',
    hasName: true,
    hasTypicalNutrients: true,
    isNutriScoreCalculated: false,
    barcode: null,
    brand: null,
    genericFoodId: null,
    packageSize: null,
    lastPackageSize: null,
    nutriScore: null,
    novaGroup: null,
    usualOutcome: null,
    fetchedAtMs: null,
    categoryTags: [],
    dietTags: [],
    hiddenAllergens: [],
    replacedTexts: [],
    ...values,
  };
}

/** Returns the product that stocking would store under `productId`, when that id is derived from a typed name. */
export function findUnstoredNamedProduct(productId: string): Product | null {
  if (!productId.startsWith(NAMED_ID_PREFIX)) return null;
  return createUnstoredProduct(deriveNamedProduct(productId.slice(NAMED_ID_PREFIX.length)));
}
