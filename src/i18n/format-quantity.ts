import { getDisplayAmount, type UnitLabel } from '../domain/quantity/display-amount';
import type { Quantity } from '../domain/quantity/quantity';
import { formatNumber } from './format-number';

/** The parts are exact, so that a form that is reopened and saved keeps its amount. */
export function formatQuantityParts(quantity: Quantity): { amountText: string; unitLabel: UnitLabel } {
  const { amount, unitLabel } = getDisplayAmount(quantity);
  return { amountText: formatNumber(amount, 3), unitLabel };
}

/** `700 ml`, `1,5 L`, `11 adet` */
export function formatQuantity(quantity: Quantity): string {
  const { amountText, unitLabel } = formatQuantityParts(quantity);
  return `${amountText} ${unitLabel}`;
}
