import { createLazyGetter } from '../../create-lazy-getter';
import { createNameSearch } from '../create-name-search';
import { createDish, type Dish, type Recipe } from './dish';
import desserts from './recipes/desserts.json';
import eggDishes from './recipes/egg-dishes.json';
import grainsAndPastries from './recipes/grains-and-pastries.json';
import legumesAndVegetables from './recipes/legumes-and-vegetables.json';
import meatDishes from './recipes/meat-dishes.json';
import salads from './recipes/salads.json';
import soups from './recipes/soups.json';

const RECIPE_GROUPS: Recipe[][] = [
  soups,
  grainsAndPastries,
  legumesAndVegetables,
  meatDishes,
  eggDishes,
  salads,
  desserts,
];

const getDishes = createLazyGetter(() => RECIPE_GROUPS.flat().map(createDish));
const searchNames = createNameSearch(getDishes);

export function listDishes(): readonly Dish[] {
  return getDishes();
}

/** Returns suggestions for partly typed `text`, best first. */
export function searchDishes(text: string, limit: number): Dish[] {
  return searchNames(text, limit);
}
