import { KURUS_PER_LIRA } from '../domain/money/kurus';

// Hermes creates a native formatter for each instance, so they are shared.
const NUMBER_FORMATS = {
  0: new Intl.NumberFormat('tr-TR', { maximumFractionDigits: 0 }),
  1: new Intl.NumberFormat('tr-TR', { maximumFractionDigits: 1 }),
  2: new Intl.NumberFormat('tr-TR', { maximumFractionDigits: 2 }),
  3: new Intl.NumberFormat('tr-TR', { maximumFractionDigits: 3 }),
};
const LIRA_FORMAT = new Intl.NumberFormat('tr-TR', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** `1.234,5` */
export function formatNumber(value: number, maxFractionDigits: keyof typeof NUMBER_FORMATS = 0): string {
  return NUMBER_FORMATS[maxFractionDigits].format(value);
}

/** `1.234,56`, for an input field. */
export function formatMoneyInput(amountKurus: number): string {
  return LIRA_FORMAT.format(amountKurus / KURUS_PER_LIRA);
}

/** `₺1.234,56` */
export function formatMoney(amountKurus: number): string {
  return `${amountKurus < 0 ? '-' : ''}₺${formatMoneyInput(Math.abs(amountKurus))}`;
}
