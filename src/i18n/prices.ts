import { countDaysBetween, type LocalDate } from '../domain/calendar/local-date';
import { calculateUnitPriceKurus, type PurchasePrice } from '../domain/prices/purchase-price';
import { LARGE_UNIT_LABELS } from '../domain/quantity/display-amount';
import { formatDate, formatLongDate, formatRelativeDate } from './format-date';
import { formatMoney } from './format-number';
import { formatQuantity } from './format-quantity';
import { formatPercent, formatWholeLira } from './format-rounded';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** `₺124,94/kg` */
export function formatUnitPrice(price: PurchasePrice): string {
  return `${formatMoney(calculateUnitPriceKurus(price))}/${LARGE_UNIT_LABELS[price.size.unit]}`;
}

/** `Son fiyat ₺19,99 (160 g, 2 Oca)` */
export function formatLastPrice({ priceKurus, size, date }: PurchasePrice, today: LocalDate): string {
  return `Son fiyat ${formatMoney(priceKurus)} (${formatQuantity(size)}, ${formatRelativeDate(date, today)})`;
}

/** `2 Oca`, or `Oca 2026` for an old price: a purchase date for a narrow column. */
export function formatPriceDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, countDaysBetween(date, today) > MAX_AGE_WITHOUT_YEAR_DAYS ? 'MMM yyyy' : 'd MMM');
}

export const priceStrings = {
  title: 'Fiyat',
  chart: 'Fiyat grafiği',
  estimatedTotal: (amountKurus: number) => `tahmini ${formatWholeLira(amountKurus)}`,
  unpricedItems: (itemCount: number) => `Fiyatı bilinmeyen ${itemCount} ürün tahmine dahil değil.`,
  describeChange(changeFraction: number, startDate: LocalDate, today: LocalDate): string {
    const period = `${formatLongDate(startDate, today)} tarihinden beri`;
    if (Math.abs(changeFraction) < 0.005) return `${period} aynı düzeyde`;
    return `${period} ${formatPercent(Math.abs(changeFraction))} ${changeFraction > 0 ? 'arttı' : 'düştü'}`;
  },
};
