import { formatNumber } from './format-number';

/** `₺8.424`, for a summary. */
export function formatWholeLira(amountKurus: number): string {
  return `₺${formatNumber(amountKurus / 100)}`;
}

/** `%25` for a `fraction` of 0.25. */
export function formatPercent(fraction: number): string {
  return `%${formatNumber(fraction * 100)}`;
}
