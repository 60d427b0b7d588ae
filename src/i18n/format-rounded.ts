import { KURUS_PER_LIRA } from '../domain/money/kurus';
import { formatNumber } from './format-number';

/** `₺8.424`, for a summary. */
export function formatWholeLira(amountKurus: number): string {
  return `₺${formatNumber(amountKurus / KURUS_PER_LIRA)}`;
}

/** `%25` for a `fraction` of 0.25. */
export function formatPercent(fraction: number): string {
  return `%${formatNumber(fraction * 100)}`;
}
