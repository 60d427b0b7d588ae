export const UNITS = ['g', 'ml', 'pcs'] as const;

export type Unit = (typeof UNITS)[number];

/** Amounts are integer thousandths of a gram, millilitre or piece, so that sums are exact. */
export const MILLI_PER_UNIT = 1000;

export type Quantity = { amountMilli: number; unit: Unit };
