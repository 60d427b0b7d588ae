import { sumBy } from '../collections/sum';
import { calculateMacronutrientKcal, KCAL_PER_GRAM } from './conversion-factors';
import { NUTRIENT_NAMES, type NutrientName, type Nutrients } from './nutrients';

export type ImpossibleNutrient = {
  nutrient: NutrientName;
  cause:
    | 'negative'
    | 'over100Grams'
    | 'overMaximumEnergy'
    | 'sugarOverCarbs'
    | 'saturatedFatOverFat'
    | 'sumOver100Grams';
};

/** Pure fat has 900 kcal, and up to 930 on labels that use the gross factor of 9.3. */
const MAX_KCAL = 930;

/** Labels round a value of 10 g or more to a whole gram, and may print one of 0.5 g or less as 0. */
const ROUNDING_TOLERANCE_GRAMS = 0.5;
const ENERGY_TOLERANCE_RATIO = 0.15;
const MIN_ENERGY_TOLERANCE_KCAL = 15;

/** Polyols replace sugar, so only a food with at most this share of sugar in its carbohydrate is allowed them. */
const MAX_SUGAR_RATIO_WITH_POLYOLS = 0.2;

// Fibre is omitted because American labels count it inside carbohydrate.
const DISJOINT_NUTRIENTS = ['protein', 'carbs', 'fat', 'salt'] as const;

function findRangeCause(nutrient: NutrientName, value: number | null): ImpossibleNutrient['cause'] | null {
  if (value === null) return null;
  if (value < 0) return 'negative';
  if (nutrient === 'kcal') return value > MAX_KCAL ? 'overMaximumEnergy' : null;
  return value > 100 ? 'over100Grams' : null;
}

function exceedsWhole(partGrams: number | null, wholeGrams: number | null): boolean {
  return partGrams !== null && wholeGrams !== null && partGrams > wholeGrams + ROUNDING_TOLERANCE_GRAMS;
}

function sumDisjointGrams(per100: Nutrients): number {
  return sumBy(DISJOINT_NUTRIENTS, (nutrient) => per100[nutrient] ?? 0);
}

/**
 * Returns the values that 100 g or 100 ml of food cannot have, at most one entry a nutrient.
 * A value outside its own range is not compared with the others. An excessive sum is reported for each of its terms.
 */
export function findImpossibleNutrients(per100: Nutrients): ImpossibleNutrient[] {
  const impossibleNutrients: ImpossibleNutrient[] = [];
  const inRange = { ...per100 };
  for (const nutrient of NUTRIENT_NAMES) {
    const cause = findRangeCause(nutrient, per100[nutrient]);
    if (cause === null) continue;
    impossibleNutrients.push({ nutrient, cause });
    inRange[nutrient] = null;
  }
  if (exceedsWhole(inRange.sugar, inRange.carbs)) {
    impossibleNutrients.push({ nutrient: 'sugar', cause: 'sugarOverCarbs' });
  }
  if (exceedsWhole(inRange.saturatedFat, inRange.fat)) {
    impossibleNutrients.push({ nutrient: 'saturatedFat', cause: 'saturatedFatOverFat' });
  }
  if (sumDisjointGrams(inRange) > 100 + DISJOINT_NUTRIENTS.length * ROUNDING_TOLERANCE_GRAMS) {
    for (const nutrient of DISJOINT_NUTRIENTS) {
      if (inRange[nutrient]) impossibleNutrients.push({ nutrient, cause: 'sumOver100Grams' });
    }
  }
  return impossibleNutrients;
}

/**
 * Returns the energy that the macronutrients imply when `per100.kcal` contradicts them.
 * Returns `null` when they agree, and when energy, protein, carbohydrate or fat is unknown.
 * Alcohol has energy but no row in the table, so `hasAlcohol` lets the undeclared mass supply it.
 */
export function findEnergyMismatch(
  per100: Nutrients,
  { hasAlcohol = false }: { hasAlcohol?: boolean } = {},
): { expectedKcal: number } | null {
  const { kcal, carbs, sugar } = per100;
  const expectedKcal = calculateMacronutrientKcal(per100);
  if (kcal === null || carbs === null || expectedKcal === null) return null;

  const fiber = per100.fiber ?? 0;
  const maxPolyolGrams = sugar !== null && sugar <= carbs * MAX_SUGAR_RATIO_WITH_POLYOLS ? carbs - sugar : 0;
  const polyolDeficitKcal = maxPolyolGrams * (KCAL_PER_GRAM.carbs - KCAL_PER_GRAM.polyols);
  const fiberInsideCarbsKcal = Math.min(fiber, carbs) * KCAL_PER_GRAM.carbs;
  const maxAlcoholGrams = hasAlcohol ? Math.max(0, 100 - sumDisjointGrams(per100)) : 0;
  const toleranceKcal = Math.max(MIN_ENERGY_TOLERANCE_KCAL, expectedKcal * ENERGY_TOLERANCE_RATIO);
  const minKcal = expectedKcal - Math.max(polyolDeficitKcal, fiberInsideCarbsKcal) - toleranceKcal;
  const maxKcal = expectedKcal + maxAlcoholGrams * KCAL_PER_GRAM.alcohol + toleranceKcal;
  return kcal < minKcal || kcal > maxKcal ? { expectedKcal: Math.round(expectedKcal) } : null;
}
