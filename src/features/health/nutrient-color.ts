import { TRACKED_NUTRIENTS, type TrackedNutrient } from '../../domain/health/nutrient-totals';
import type { Theme } from '../../ui/theme/create-app-theme';

export function getNutrientColor({ colors, chartColors }: Theme, nutrient: TrackedNutrient) {
  return nutrient === 'kcal' ? colors.primary : chartColors[TRACKED_NUTRIENTS.indexOf(nutrient)];
}
