import type { Unit } from '../quantity/quantity';
import type { ProductRecord } from './product-record';

export type ProductWithUnit = Pick<ProductRecord, 'category' | 'packageSize'> & { unit?: Unit };

/** Returns whether a product's `per100` refers to 100 g or to 100 ml. */
export function getNutritionUnit({ category, packageSize, unit }: ProductWithUnit): 'g' | 'ml' {
  if (unit === 'ml' || packageSize?.unit === 'ml') return 'ml';
  return category === 'beverages' && packageSize?.unit !== 'g' && unit !== 'g' ? 'ml' : 'g';
}
