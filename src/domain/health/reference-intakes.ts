import type { TrackedNutrient } from './nutrient-totals';

// docs/health.md gives the sources of these values.
const LABEL_REFERENCE_INTAKES = { kcal: 2000, protein: 50, carbs: 260, fat: 70 };
export const SUGAR_REFERENCE_GRAMS = 50;

export type ReferenceIntakes = { kcal: number | null } & Record<Exclude<TrackedNutrient, 'kcal'>, number>;

/** Scales the reference intakes of food labels to `targetKcal`, which is `null` without a profile. */
export function getReferenceIntakes(targetKcal: number | null): ReferenceIntakes {
  const { kcal, protein, carbs, fat } = LABEL_REFERENCE_INTAKES;
  const factor = (targetKcal ?? kcal) / kcal;
  return {
    kcal: targetKcal,
    protein: Math.round(protein * factor),
    carbs: Math.round(carbs * factor),
    fat: Math.round(fat * factor),
    sugar: SUGAR_REFERENCE_GRAMS,
  };
}
