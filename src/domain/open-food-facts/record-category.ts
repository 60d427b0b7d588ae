import { classifyProductName } from '../catalogue/classify-product-name';
import type { Category } from '../product/category';

/**
 * A record lists every ancestor of its categories, so the first matching rule wins and specific tags come first:
 * frozen peas are also `vegetables`, and milk is also among `beverages`. Tags omit the `en:` prefix.
 */
const CATEGORY_RULES: [Category, tags: string[]][] = [
  ['pet', ['pet-food', 'cat-food', 'dog-food', 'open-pet-food-facts']],
  ['baby', ['baby-foods', 'baby-milks', 'infant-formulas', 'diapers']],
  ['cleaning', ['detergents', 'cleaning-products', 'laundry-detergents']],
  ['personalCare', ['open-beauty-facts', 'shampoos', 'soaps', 'toothpastes', 'deodorants']],
  ['frozen', ['frozen-foods', 'frozen-desserts', 'ice-creams-and-sorbets', 'ice-creams']],
  ['beverages', ['coffee-drinks', 'iced-coffees', 'coffees', 'teas', 'herbal-teas']],
  ['dairy', ['dairies', 'milks', 'cheeses', 'yogurts', 'butters', 'eggs', 'chicken-eggs']],
  ['dairy', ['dairy-substitutes', 'milk-substitutes', 'margarines']],
  ['snacks', ['bars', 'cereal-bars', 'protein-bars', 'biscuits', 'crackers-appetizers', 'crisps']],
  ['breakfast', ['breakfasts', 'breakfast-cereals', 'sweet-spreads', 'jams', 'honeys', 'molasses']],
  ['breakfast', ['olives', 'tahini', 'halva', 'nut-butters', 'peanut-butters']],
  ['bakery', ['breads', 'flatbreads', 'viennoiseries', 'pie-dough', 'baklava']],
  [
    'staples',
    ['canned-foods', 'pickles', 'soups', 'broths', 'tomato-pastes', 'sauces', 'condiments', 'spices'],
  ],
  ['meat', ['meats-and-their-products', 'meats', 'prepared-meats', 'poultries', 'seafood', 'fishes']],
  ['staples', ['vegetable-oils', 'olive-oils', 'flours', 'pastas', 'noodles', 'rices', 'groats']],
  ['snacks', ['sweet-snacks', 'salty-snacks', 'confectioneries', 'chocolates', 'cakes']],
  ['snacks', ['nuts', 'peanuts', 'dried-fruits', 'sunflower-seeds', 'pumpkin-seeds']],
  ['staples', ['pulses', 'cereal-grains', 'sugars', 'cooking-helpers', 'dessert-mixes', 'cocoa-powders']],
  ['beverages', ['beverages', 'beverage-preparations', 'waters', 'sodas', 'juices-and-nectars']],
  ['snacks', ['snacks']],
  ['staples', ['dried-products', 'cereals-and-their-products', 'sweeteners', 'fats']],
  ['produce', ['fresh-fruits', 'fresh-vegetables', 'fruits', 'vegetables', 'potatoes', 'mushrooms']],
];

function findCategoryByTags(categoryTags: string[]): Category | null {
  const recordTags = new Set(categoryTags);
  return CATEGORY_RULES.find(([, tags]) => tags.some((tag) => recordTags.has(`en:${tag}`)))?.[0] ?? null;
}

/** Most Turkish records have no usable tag, so the name decides for them. */
export function parseCategory(categoryTags: string[], name: string | null): Category | null {
  const category = findCategoryByTags(categoryTags) ?? classifyProductName(name ?? '');
  return category === 'other' ? null : category;
}
