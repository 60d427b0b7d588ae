export const DIETS = ['vegan', 'vegetarian', 'glutenFree', 'lactoseFree', 'halal', 'lowSugar'] as const;

export type Diet = (typeof DIETS)[number];
