import type { Nutrients } from './nutrients';

export const KJ_PER_KCAL = 4.184;
export const SALT_PER_SODIUM = 2.5;
export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9, fiber: 2, polyols: 2.4, alcohol: 7 };

/** Returns `null` when protein, carbohydrate or fat is unknown. Unknown fibre adds no energy. */
export function calculateMacronutrientKcal({ protein, carbs, fat, fiber }: Nutrients): number | null {
  if (protein === null || carbs === null || fat === null) return null;
  return (
    protein * KCAL_PER_GRAM.protein +
    carbs * KCAL_PER_GRAM.carbs +
    fat * KCAL_PER_GRAM.fat +
    (fiber ?? 0) * KCAL_PER_GRAM.fiber
  );
}
