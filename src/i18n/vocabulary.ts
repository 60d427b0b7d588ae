import type { Allergen } from '../domain/product/allergen';
import type { Category } from '../domain/product/category';
import type { NutrientName } from '../domain/product/nutrients';
import type { NutriScoreGrade } from '../domain/product/scores';
import { formatNumber } from './format-number';

export const categoryNames: Record<Category, string> = {
  produce: 'Meyve ve sebze',
  dairy: 'Süt ürünleri ve yumurta',
  meat: 'Et, balık ve şarküteri',
  bakery: 'Ekmek ve unlu mamuller',
  breakfast: 'Kahvaltılık',
  staples: 'Temel gıda',
  snacks: 'Atıştırmalık',
  beverages: 'İçecek',
  frozen: 'Dondurulmuş gıda',
  baby: 'Bebek',
  cleaning: 'Temizlik',
  personalCare: 'Kişisel bakım',
  pet: 'Evcil hayvan',
  other: 'Diğer',
};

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
