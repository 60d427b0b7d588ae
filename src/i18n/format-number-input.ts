import { formatNumber } from './format-number';

/** `1234,5`, for an input field, where a grouping dot would be ambiguous. An unknown value is blank. */
export function formatNumberInput(value: number | null): string {
  return value === null ? '' : formatNumber(value, 3).replaceAll('.', '');
}
