import { findImpossibleNutrients } from '../product/check-nutrients';
import { KJ_PER_KCAL, SALT_PER_SODIUM } from '../product/conversion-factors';
import { createNutrients, type NutrientName, type Nutrients } from '../product/nutrients';
import type { ProductFields } from './product-fields';

export const NUTRIENT_IDS: Record<NutrientName, string> = {
  kcal: 'energy-kcal',
  protein: 'proteins',
  carbs: 'carbohydrates',
  fat: 'fat',
  sugar: 'sugars',
  saturatedFat: 'saturated-fat',
  fiber: 'fiber',
  salt: 'salt',
};

/** Removes single-precision noise such as 1.2000000476837. */
const DECIMAL_DIGIT_COUNT = 4;

function deriveNutrient({ nutriments }: ProductFields, name: NutrientName): number | null {
  // `energy_100g` is always in kilojoules.
  const kilojoules = nutriments['energy-kj_100g'] ?? nutriments.energy_100g ?? null;
  const sodiumGrams = nutriments.sodium_100g ?? null;
  if (name === 'kcal' && kilojoules !== null) return Math.round(kilojoules / KJ_PER_KCAL);
  if (name === 'salt' && sodiumGrams !== null) return sodiumGrams * SALT_PER_SODIUM;
  return null;
}

/** Impossible values become unknown. `_prepared_100g` values are ignored: they do not apply to the dry weight. */
export function parseNutrients(fields: ProductFields): Nutrients {
  const per100 = createNutrients((name) => {
    const value = fields.nutriments[`${NUTRIENT_IDS[name]}_100g`] ?? deriveNutrient(fields, name);
    return value === null ? null : Number(value.toFixed(DECIMAL_DIGIT_COUNT));
  });
  for (const { nutrient } of findImpossibleNutrients(per100)) per100[nutrient] = null;
  return per100;
}
