import { MILLI_PER_UNIT, type Quantity, type Unit } from '../domain/quantity/quantity';
import { formatNumber } from './format-number';

export const UNIT_LABELS = ['g', 'kg', 'ml', 'L', 'adet'] as const;

export type UnitLabel = (typeof UNIT_LABELS)[number];

export const BASE_UNIT_LABELS: Record<Unit, UnitLabel> = { g: 'g', ml: 'ml', pcs: 'adet' };

const UNITS_PER_LARGE_UNIT = 1000;

/** The parts are exact, so that a form that is reopened and saved keeps its amount. */
export function formatQuantityParts({ amountMilli, unit }: Quantity): {
  amountText: string;
  unitLabel: UnitLabel;
} {
  const amount = amountMilli / MILLI_PER_UNIT;
  if (unit === 'pcs' || amount < UNITS_PER_LARGE_UNIT || !Number.isInteger(amount)) {
    return { amountText: formatNumber(amount, 3), unitLabel: BASE_UNIT_LABELS[unit] };
  }
  return { amountText: formatNumber(amount / UNITS_PER_LARGE_UNIT, 3), unitLabel: unit === 'g' ? 'kg' : 'L' };
}

/** `700 ml`, `1,5 L`, `11 adet` */
export function formatQuantity(quantity: Quantity): string {
  const { amountText, unitLabel } = formatQuantityParts(quantity);
  return `${amountText} ${unitLabel}`;
}
