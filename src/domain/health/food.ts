import { KITCHEN_MEASURES } from '../catalogue/kitchen-measure';
import { calculateIntake } from '../product/calculate-intake';
import { type Nutrients, UNKNOWN_NUTRIENTS } from '../product/nutrients';
import type { NovaGroup, NutriScoreGrade } from '../product/scores';

export const SERVING_UNITS = ['portion', 'g', 'ml', 'pcs', ...KITCHEN_MEASURES] as const;

export type ServingUnit = (typeof SERVING_UNITS)[number];

/** An amount as the user gave it: two slices are `{ amountMilli: 2000, unit: 'slice' }`. */
export type Serving = { amountMilli: number; unit: ServingUnit };

/** Where the nutrients come from: a product's own values, the catalogue or a recipe, or the user. */
export const NUTRIENT_SOURCES = ['product', 'estimate', 'custom'] as const;

/** What the food log copies from a product, a catalogue food or a dish into each entry. */
export type Food = {
  /** Equal for all entries of one food. */
  foodKey: string;
  productId: string | null;
  name: string;
  nutrientSource: (typeof NUTRIENT_SOURCES)[number];
  per100: Nutrients;
  /** The size of each available unit, in the unit of `per100`. */
  unitSizes: Partial<Record<ServingUnit, number>>;
  nutriScore: NutriScoreGrade | null;
  novaGroup: NovaGroup | null;
};

/** The nutrients are unknown when the size of the serving's unit is. */
export function calculateServingNutrients(
  { per100, unitSizes }: Pick<Food, 'per100' | 'unitSizes'>,
  serving: Serving,
): Nutrients {
  const unitSize = unitSizes[serving.unit];
  if (unitSize === undefined) return UNKNOWN_NUTRIENTS;
  const amountMilli = serving.amountMilli * unitSize;
  return calculateIntake({ per100, gramsPerPiece: null }, { amountMilli, unit: 'g' });
}
