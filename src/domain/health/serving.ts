import { MILLI_PER_UNIT } from '../quantity/quantity';
import { type Food, type Serving, SERVING_UNITS, type ServingUnit } from './food';

type SizedFood = Pick<Food, 'unitSizes'>;

/** A larger piece, such as a watermelon or a whole chicken, is not what one person eats. */
const MAX_DEFAULT_PIECE_SIZE = 350;

export const ONE_PIECE: Serving = { amountMilli: MILLI_PER_UNIT, unit: 'pcs' };

export function isBaseUnit(unit: ServingUnit): unit is 'g' | 'ml' {
  return unit === 'g' || unit === 'ml';
}

/** Returns the unit of the food's `per100`. */
export function getBaseUnit({ unitSizes }: SizedFood): 'g' | 'ml' {
  return unitSizes.ml === undefined ? 'g' : 'ml';
}

/** A food that is not served in portions is offered in pieces even without their size, which the user can supply. */
export function listServingUnits({ unitSizes }: SizedFood): ServingUnit[] {
  return SERVING_UNITS.filter(
    (unit) => unitSizes[unit] !== undefined || (unit === 'pcs' && unitSizes.portion === undefined),
  );
}

export function getDefaultServing(food: SizedFood): Serving {
  const { portion, slice, pcs = Infinity, ml } = food.unitSizes;
  if (portion) return { amountMilli: MILLI_PER_UNIT, unit: 'portion' };
  if (slice) return { amountMilli: MILLI_PER_UNIT, unit: 'slice' };
  if (pcs <= MAX_DEFAULT_PIECE_SIZE) return ONE_PIECE;
  if (ml) return { amountMilli: MILLI_PER_UNIT, unit: 'waterGlass' };
  return { amountMilli: 100 * MILLI_PER_UNIT, unit: 'g' };
}

/** Returns `amountMilli` in `unit`, or `null` when a size that the conversion needs is unknown. */
export function convertServing({ unitSizes }: SizedFood, serving: Serving, unit: ServingUnit): number | null {
  if (serving.unit === unit) return serving.amountMilli;
  const sourceSize = unitSizes[serving.unit];
  const targetSize = unitSizes[unit];
  if (sourceSize === undefined || targetSize === undefined) return null;
  return Math.max(1, Math.round((serving.amountMilli * sourceSize) / targetSize));
}
