import type { Serving, ServingUnit } from '../domain/health/food';
import type { NutrientTotal, TrackedNutrient } from '../domain/health/nutrient-totals';
import { BASE_UNIT_LABELS } from '../domain/quantity/display-amount';
import { MILLI_PER_UNIT } from '../domain/quantity/quantity';
import { formatNumber } from './format-number';
import { formatNutrient } from './vocabulary';

export const servingUnitNames: Record<ServingUnit, string> = {
  ...BASE_UNIT_LABELS,
  portion: 'porsiyon',
  slice: 'dilim',
  waterGlass: 'su bardağı',
  teaGlass: 'çay bardağı',
  tablespoon: 'yemek kaşığı',
  dessertSpoon: 'tatlı kaşığı',
  teaspoon: 'çay kaşığı',
  bowl: 'kâse',
};

/** `300 ml`, `1,5 porsiyon` */
export function formatServing({ amountMilli, unit }: Serving): string {
  return `${formatNumber(amountMilli / MILLI_PER_UNIT, 3)} ${servingUnitNames[unit]}`;
}

/** `84 g`; `en az 84 g` when some entries lack the nutrient; `bilinmiyor` when all do. */
export function formatTotal(nutrient: TrackedNutrient, { value, unknownEntryCount }: NutrientTotal): string {
  if (value === null) return 'bilinmiyor';
  return `${unknownEntryCount > 0 ? 'en az ' : ''}${formatNutrient(nutrient, Math.round(value))}`;
}

/** `84`, `84+` or `–`: `formatTotal` for a narrow space. */
export function formatCompactTotal({ value, unknownEntryCount }: NutrientTotal): string {
  return value === null ? '–' : `${formatNumber(value)}${unknownEntryCount > 0 ? '+' : ''}`;
}

export function formatEnergy(kcal: number | null): string {
  return kcal === null ? 'kalorisi bilinmiyor' : formatNutrient('kcal', kcal);
}
