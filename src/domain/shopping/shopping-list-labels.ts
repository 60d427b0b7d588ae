import type { Category } from '../product/category';

// These labels are part of the shared text, which another phone parses, so they are in the domain layer.

export const SHOPPING_LIST_TITLE = 'Alışveriş listesi';

export const NOTE_LABEL = 'Not:';

export const CATEGORY_NAMES: Record<Category, string> = {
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
