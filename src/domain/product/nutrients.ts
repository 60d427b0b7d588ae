export const NUTRIENT_NAMES = [
  'kcal',
  'protein',
  'carbs',
  'fat',
  'sugar',
  'saturatedFat',
  'fiber',
  'salt',
] as const;

export type NutrientName = (typeof NUTRIENT_NAMES)[number];

/** Masses are in grams. `null` means unknown and is never read as 0. */
export type Nutrients = Record<NutrientName, number | null>;

export function createNutrients(getValue: (name: NutrientName) => number | null): Nutrients {
  return Object.fromEntries(NUTRIENT_NAMES.map((name) => [name, getValue(name)])) as Nutrients;
}

export const UNKNOWN_NUTRIENTS: Readonly<Nutrients> = createNutrients(() => null);
