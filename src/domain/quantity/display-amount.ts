import { MILLI_PER_UNIT, type Quantity, type Unit } from './quantity';

// These labels are part of the shared shopping list, which another phone parses, so they are in the domain layer.

export const UNIT_LABELS = ['g', 'kg', 'ml', 'L', 'adet'] as const;

export type UnitLabel = (typeof UNIT_LABELS)[number];

export const BASE_UNIT_LABELS: Record<Unit, UnitLabel> = { g: 'g', ml: 'ml', pcs: 'adet' };

export const LARGE_UNIT_LABELS: Record<Unit, UnitLabel> = { g: 'kg', ml: 'L', pcs: 'adet' };

const UNITS_PER_LARGE_UNIT = 1000;

/** Returns `quantity` in the largest unit in which three decimals are exact: 1500 g is 1.5 kg. */
export function getDisplayAmount({ amountMilli, unit }: Quantity): { amount: number; unitLabel: UnitLabel } {
  const amount = amountMilli / MILLI_PER_UNIT;
  return unit === 'pcs' || amount < UNITS_PER_LARGE_UNIT || !Number.isInteger(amount)
    ? { amount, unitLabel: BASE_UNIT_LABELS[unit] }
    : { amount: amount / UNITS_PER_LARGE_UNIT, unitLabel: LARGE_UNIT_LABELS[unit] };
}
