import { collectProductEvidence, type ProductWithIngredients } from '../ingredients/collect-product-evidence';
import { findEnergyMismatch } from './check-nutrients';
import type { ProductRecord } from './product-record';

/** Like `findEnergyMismatch`, and allows for alcohol when the product's tags, name or ingredients show it. */
export function findDoubtfulEnergy(
  product: ProductWithIngredients & Pick<ProductRecord, 'per100' | 'categoryTags'>,
): { expectedKcal: number } | null {
  // Most products agree, and need no ingredient analysis.
  if (!findEnergyMismatch(product.per100)) return null;
  const hasAlcohol =
    product.categoryTags.includes('en:alcoholic-beverages') ||
    collectProductEvidence(product).findings.some(({ substance }) => substance === 'alcohol');
  return findEnergyMismatch(product.per100, { hasAlcohol });
}
