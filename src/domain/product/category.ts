/** In aisle order. */
export const CATEGORIES = [
  'produce',
  'dairy',
  'meat',
  'bakery',
  'breakfast',
  'staples',
  'snacks',
  'beverages',
  'frozen',
  'baby',
  'cleaning',
  'personalCare',
  'pet',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

const NON_FOOD_CATEGORIES: readonly Category[] = ['cleaning', 'personalCare', 'pet'];

export function isFoodCategory(category: Category): boolean {
  return !NON_FOOD_CATEGORIES.includes(category);
}
