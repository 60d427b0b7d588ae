import { MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';
import type { GenericFood } from './generic-food';

/** Dilim, kase, su bardağı, çay bardağı, yemek kaşığı, tatlı kaşığı and çay kaşığı. */
export const KITCHEN_MEASURES = [
  'slice',
  'bowl',
  'waterGlass',
  'teaGlass',
  'tablespoon',
  'dessertSpoon',
  'teaspoon',
] as const;

export type KitchenMeasure = (typeof KITCHEN_MEASURES)[number];

/** A generic food or a dish. */
type MeasurableFood = Pick<GenericFood, 'unit' | 'gramsPerSlice' | 'gramsPerMl'>;

const VOLUMES_ML: Record<Exclude<KitchenMeasure, 'slice'>, number> = {
  waterGlass: 200,
  teaGlass: 100,
  tablespoon: 15,
  dessertSpoon: 10,
  teaspoon: 5,
  bowl: 250,
};

function createQuantity(amount: number, unit: 'g' | 'ml'): Quantity {
  return { amountMilli: Math.round(amount * MILLI_PER_UNIT), unit };
}

/**
 * Converts `count` level measures to millilitres for a food in `ml`, otherwise to grams.
 * Returns `null` when the slice weight or the density that it needs is unknown.
 */
export function convertKitchenMeasure(
  measure: KitchenMeasure,
  count: number,
  food: MeasurableFood,
): Quantity | null {
  if (measure === 'slice')
    return food.gramsPerSlice === null ? null : createQuantity(count * food.gramsPerSlice, 'g');

  const volumeMl = count * VOLUMES_ML[measure];
  if (food.unit === 'ml') return createQuantity(volumeMl, 'ml');
  return food.gramsPerMl === null ? null : createQuantity(volumeMl * food.gramsPerMl, 'g');
}
