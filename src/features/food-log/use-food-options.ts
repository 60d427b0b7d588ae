import { useMemo } from 'react';
import { searchDishes } from '../../domain/catalogue/dishes/dishes';
import { createDishFood } from '../../domain/health/create-food';
import type { FoodChoice } from '../../domain/health/food-log-entry';
import type { Meal } from '../../domain/health/meal';
import { getDefaultServing } from '../../domain/health/serving';
import { isFoodCategory } from '../../domain/product/category';
import { deriveNamedProduct } from '../../domain/product/named-product';
import { createProductSuggester } from '../../domain/product/suggest-products';
import { createSearchMatcher } from '../../domain/text/create-search-matcher';
import { normalizeSearchText } from '../../domain/text/normalize-search-text';
import { foodLogStrings } from '../../i18n/food-log';
import { findFoodChoice, getRepeatedChoice, listRecentEntries } from '../../storage/queries/food-choices';
import { householdProductsQuery } from '../../storage/queries/household-products';
import { type PantryItem, pantryQuery } from '../../storage/queries/pantry';
import type { ListGroup } from '../../ui/grouped-list';
import { useActiveHome, useConnection, useStorageQuery, useToday } from '../data-access';

const RECENT_FOOD_COUNT = 12;
const DISH_COUNT = 5;
const SUGGESTION_COUNT = 10;

export type FoodOption = { foodKey: string } & (
  | { kind: 'recent'; choice: FoodChoice; entryId: string }
  | { kind: 'searchResult'; choice: FoodChoice }
  | { kind: 'pantry'; item: PantryItem }
);

function createResultGroup(title: string, choices: FoodChoice[]): ListGroup<FoodOption> {
  return {
    title,
    items: choices.map((choice) => ({ kind: 'searchResult', foodKey: choice.food.foodKey, choice })),
  };
}

/** Returns the recent foods and the pantry that match `searchText`, followed by matching dishes and other foods. */
export function useFoodOptions(searchText: string, meal: Meal): ListGroup<FoodOption>[] {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const pantryItems = useStorageQuery(pantryQuery, { homeId, today: useToday() });
  const householdProducts = useStorageQuery(householdProductsQuery, homeId);
  const suggestProducts = useMemo(() => createProductSuggester(householdProducts), [householdProducts]);
  // Not a subscription: logging a food would reorder the rows under the user's finger.
  const recentEntries = useMemo(() => listRecentEntries(connection, meal), [connection, meal]);

  const titles = foodLogStrings.picker;
  const isMatch = createSearchMatcher(searchText);
  const recentOptions = recentEntries
    .filter(({ name }) => isMatch(name))
    .slice(0, RECENT_FOOD_COUNT)
    .map((entry): FoodOption => ({
      kind: 'recent',
      foodKey: entry.foodKey,
      entryId: entry.id,
      choice: getRepeatedChoice(connection, homeId, entry),
    }));
  const pantryOptions = pantryItems
    .filter(
      ({ product }) => isFoodCategory(product.category) && isMatch(`${product.brand ?? ''} ${product.name}`),
    )
    .map((item): FoodOption => ({ kind: 'pantry', foodKey: item.product.id, item }));

  const listedKeys = new Set([...recentOptions, ...pantryOptions].map(({ foodKey }) => foodKey));
  const dishes = searchDishes(searchText, DISH_COUNT)
    .map(createDishFood)
    .filter(({ foodKey }) => !listedKeys.has(foodKey));
  const dishGroup = createResultGroup(
    titles.dishes,
    dishes.map((food) => ({ food, serving: getDefaultServing(food), changesStock: false })),
  );
  const foodGroup = createResultGroup(
    titles.foods,
    suggestProducts(searchText, SUGGESTION_COUNT)
      .filter(({ category }) => isFoodCategory(category))
      .map(({ productId, name }) => productId ?? deriveNamedProduct(name).id)
      .filter((foodKey) => !listedKeys.has(foodKey))
      .flatMap((foodKey) => findFoodChoice(connection, homeId, foodKey) ?? []),
  );
  // Someone who types "kuru fasulye" has eaten the dish and not the dried beans.
  const isDishName = dishes.some(({ name }) =>
    normalizeSearchText(name).startsWith(normalizeSearchText(searchText)),
  );

  return [
    { title: titles.recent, items: recentOptions },
    { title: titles.pantry, items: pantryOptions },
    ...(isDishName ? [dishGroup, foodGroup] : [foodGroup, dishGroup]),
  ];
}
