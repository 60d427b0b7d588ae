import { createLazyGetter } from '../create-lazy-getter';
import { CATEGORIES, type Category } from '../product/category';
import { normalizeSearchText } from '../text/normalize-search-text';
import { createGenericFood, type FoodRecord } from './food-record';
import baby from './foods/baby.json';
import bakery from './foods/bakery.json';
import beverages from './foods/beverages.json';
import breakfast from './foods/breakfast.json';
import cleaning from './foods/cleaning.json';
import dairy from './foods/dairy.json';
import frozen from './foods/frozen.json';
import meat from './foods/meat.json';
import other from './foods/other.json';
import personalCare from './foods/personal-care.json';
import pet from './foods/pet.json';
import produce from './foods/produce.json';
import snacks from './foods/snacks.json';
import staples from './foods/staples.json';
import type { GenericFood } from './generic-food';

// TypeScript widens the strings of a JSON module, so food-record.test.ts validates the files against this type.
const RECORDS_BY_CATEGORY = {
  produce,
  dairy,
  meat,
  bakery,
  breakfast,
  staples,
  snacks,
  beverages,
  frozen,
  baby,
  cleaning,
  personalCare,
  pet,
  other,
} as Record<Category, FoodRecord[]>;

const getFoods = createLazyGetter(() =>
  CATEGORIES.flatMap((category) =>
    RECORDS_BY_CATEGORY[category].map((record) => createGenericFood(record, category)),
  ),
);

const getFoodsById = createLazyGetter(() => new Map(getFoods().map((food) => [food.id, food])));

const getFoodsByName = createLazyGetter(
  () =>
    new Map(
      getFoods().flatMap((food) =>
        [food.name, ...food.synonyms].map((name) => [normalizeSearchText(name), food] as const),
      ),
    ),
);

/** In aisle order. */
export function listGenericFoods(): readonly GenericFood[] {
  return getFoods();
}

export function findGenericFood(id: string): GenericFood | null {
  return getFoodsById().get(id) ?? null;
}

/** Matches a whole name or synonym, ignoring case and diacritics. */
export function findGenericFoodByName(name: string): GenericFood | null {
  return getFoodsByName().get(normalizeSearchText(name)) ?? null;
}
