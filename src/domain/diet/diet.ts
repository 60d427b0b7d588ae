import type { Substance } from '../ingredients/substance';

export const DIETS = ['vegan', 'vegetarian', 'glutenFree', 'lactoseFree', 'halal', 'lowSugar'] as const;

export type Diet = (typeof DIETS)[number];

const NON_VEGETARIAN_SUBSTANCES = [
  'meat',
  'pork',
  'gelatin',
  'carmine',
  'fish',
  'crustaceans',
  'molluscs',
] as const;

export const EXCLUDED_SUBSTANCES: Record<Diet, readonly Substance[]> = {
  vegan: [...NON_VEGETARIAN_SUBSTANCES, 'milk', 'eggs', 'animalSecretion'],
  vegetarian: NON_VEGETARIAN_SUBSTANCES,
  glutenFree: ['gluten'],
  lactoseFree: ['lactose'],
  halal: ['pork', 'alcohol', 'gelatin', 'carmine'],
  // The nutrition table decides this diet.
  lowSugar: [],
};
