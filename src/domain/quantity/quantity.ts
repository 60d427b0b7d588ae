export const UNITS = ['g', 'ml', 'pcs'] as const;

export type Unit = (typeof UNITS)[number];

/** Amounts are integer thousandths of a gram, millilitre or piece, so that sums are exact. */
export const MILLI_PER_UNIT = 1000;

export type Quantity = { amountMilli: number; unit: Unit };

/**
 * Converts `quantity` to `unit`. `gramsPerPiece` is the size of one piece in grams, or in millilitres for a liquid.
 * Returns `null` when that size is needed and unknown, and between grams and millilitres, which needs a density.
 */
export function convertQuantity(quantity: Quantity, unit: Unit, gramsPerPiece: number | null): number | null {
  if (quantity.unit === unit) return quantity.amountMilli;
  if (gramsPerPiece === null) return null;
  if (quantity.unit === 'pcs') return Math.round(quantity.amountMilli * gramsPerPiece);
  if (unit === 'pcs') return Math.round(quantity.amountMilli / gramsPerPiece);
  return null;
}
