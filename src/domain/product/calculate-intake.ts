import { convertQuantity, MILLI_PER_UNIT, type Quantity } from '../quantity/quantity';
import { createNutrients, type Nutrients } from './nutrients';

/** Returns the nutrients in `quantity`. They are unknown for pieces of unknown weight. */
export function calculateIntake(
  food: { per100: Nutrients; gramsPerPiece: number | null },
  quantity: Quantity,
): Nutrients {
  const amountMilli =
    quantity.unit === 'pcs' ? convertQuantity(quantity, 'g', food.gramsPerPiece) : quantity.amountMilli;
  return createNutrients((name) => {
    const valuePer100 = food.per100[name];
    if (valuePer100 === null || amountMilli === null) return null;
    return (valuePer100 * amountMilli) / (100 * MILLI_PER_UNIT);
  });
}
