import { findEnergyMismatch, findImpossibleNutrients } from '../product/check-nutrients';
import { calculateMacronutrientKcal } from '../product/conversion-factors';
import { createNutrients, type NutrientName, type Nutrients, UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { areEnergiesEqual, type Energy } from './read-energy';

const ENERGY_NUTRIENTS = ['fat', 'carbs', 'protein', 'fiber'] as const;

// Confirming a reading needs closer agreement than the product form asks of typed values.
const CONFIRMATION_TOLERANCE_RATIO = 0.055;
const MIN_CONFIRMATION_TOLERANCE_KCAL = 4;

/** Few foods have this much salt, so a whole number from here up is more likely to have lost its decimal mark. */
const MIN_DOUBTFUL_SALT_GRAMS = 10;

export function isConfirmedByEnergy(masses: Nutrients, kcal: number | null): boolean {
  const expectedKcal = calculateMacronutrientKcal(masses);
  if (kcal === null || expectedKcal === null) return false;
  const toleranceKcal = Math.max(MIN_CONFIRMATION_TOLERANCE_KCAL, kcal * CONFIRMATION_TOLERANCE_RATIO);
  return Math.abs(expectedKcal - kcal) <= toleranceKcal;
}

function clearNutrients(nutrients: Nutrients, names: readonly NutrientName[]): Nutrients {
  return createNutrients((name) => (names.includes(name) ? null : nutrients[name]));
}

/**
 * Returns the fewest whole numbers that make the energy agree when each is divided by 10, and the sub-rows that
 * then exceed their row. Returns `null` when no such division makes the energy agree.
 */
function findLostDecimalMarks(masses: Nutrients, kcal: number | null): NutrientName[] | null {
  let subsets: NutrientName[][] = [[]];
  for (const name of ENERGY_NUTRIENTS) {
    const grams = masses[name] ?? 0;
    if (Number.isInteger(grams) && grams >= 10)
      subsets = subsets.flatMap((subset) => [subset, [...subset, name]]);
  }
  const divideByTen = (names: NutrientName[]) =>
    createNutrients((name) => (names.includes(name) ? (masses[name] ?? 0) / 10 : masses[name]));
  subsets.sort((first, second) => first.length - second.length);
  const names = subsets.find((subset) => isConfirmedByEnergy(divideByTen(subset), kcal));
  if (!names) return null;
  return [...names, ...findImpossibleNutrients(divideByTen(names)).map(({ nutrient }) => nutrient)];
}

/** An unread macronutrient can explain too little energy, but not too much. */
function contradictsEnergy(masses: Nutrients, kcal: number | null): boolean {
  if (kcal === null) return false;
  const { fat, carbs, protein } = masses;
  const mismatch = findEnergyMismatch({
    ...masses,
    kcal,
    fat: fat ?? 0,
    carbs: carbs ?? 0,
    protein: protein ?? 0,
  });
  return mismatch !== null && (![fat, carbs, protein].includes(null) || mismatch.expectedKcal > kcal);
}

/** Returns the masses with the energy, without the values that the other values contradict. */
export function crossCheckNutrients(masses: Nutrients, { kcal, kcalFromKj }: Energy): Nutrients {
  const hasBothUnits = kcal !== null && kcalFromKj !== null;
  const isKcalConfirmed =
    (hasBothUnits && areEnergiesEqual(kcalFromKj, kcal)) || isConfirmedByEnergy(masses, kcal);
  const trustedKcal = hasBothUnits && !isKcalConfirmed ? null : kcal;
  const referenceKcal = trustedKcal ?? kcalFromKj;

  const misreadNames = findLostDecimalMarks(masses, referenceKcal);
  const isContradicted =
    contradictsEnergy(masses, referenceKcal) || findImpossibleNutrients(masses).length > 0;
  if (misreadNames === null && isContradicted) {
    // The rows may be paired with their neighbors' values, so no mass is kept.
    return { ...UNKNOWN_NUTRIENTS, kcal: isKcalConfirmed ? kcal : null };
  }
  return { ...clearNutrients(masses, misreadNames ?? []), kcal: trustedKcal };
}

export function clearImplausibleNutrients(per100: Nutrients): Nutrients {
  const names = findImpossibleNutrients(per100).map(({ nutrient }) => nutrient);
  const saltGrams = per100.salt ?? 0;
  if (Number.isInteger(saltGrams) && saltGrams >= MIN_DOUBTFUL_SALT_GRAMS) names.push('salt');
  return clearNutrients(per100, names);
}
