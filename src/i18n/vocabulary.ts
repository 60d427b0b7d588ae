import type { Allergen } from '../domain/product/allergen';
import type { NutrientName } from '../domain/product/nutrients';
import type { NutriScoreGrade } from '../domain/product/scores';
import { formatNumber } from './format-number';

export { CATEGORY_NAMES as categoryNames } from '../domain/shopping/shopping-list-labels';

export const allergenNames: Record<Allergen, string> = {
  gluten: 'Gluten',
  crustaceans: 'Kabuklu deniz ürünleri',
  eggs: 'Yumurta',
  fish: 'Balık',
  peanuts: 'Yer fıstığı',
  soybeans: 'Soya',
  milk: 'Süt',
  nuts: 'Sert kabuklu yemişler',
  celery: 'Kereviz',
  mustard: 'Hardal',
  sesame: 'Susam',
  sulphites: 'Sülfit',
  lupin: 'Acı bakla',
  molluscs: 'Yumuşakçalar',
};

export const nutrientNames: Record<NutrientName, string> = {
  kcal: 'Enerji',
  protein: 'Protein',
  carbs: 'Karbonhidrat',
  fat: 'Yağ',
  sugar: 'Şeker',
  saturatedFat: 'Doymuş yağ',
  fiber: 'Lif',
  salt: 'Tuz',
};

export function formatNutriScore(grade: NutriScoreGrade | null): string {
  return `Nutri-Score ${grade ?? 'bilinmiyor'}`;
}

/** `61 kcal`, `3,1 g`, `0,12 g` */
export function formatNutrient(name: NutrientName, value: number): string {
  return name === 'kcal' ? `${formatNumber(value)} kcal` : `${formatNumber(value, value < 1 ? 2 : 1)} g`;
}
